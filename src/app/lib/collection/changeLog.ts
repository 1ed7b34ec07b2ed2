// SQLite itself notes which capsules a write touched, so no writer can forget
// to, and a rollback takes its notes along. The log holds ids alone, in a
// temporary table that lives in memory and ends with the connection.
import { sql } from 'drizzle-orm';
import type { Db } from '../storage/database';

const CAPSULE_ID_COLUMNS = { capsules: 'id', attachments: 'capsuleId' };
const CHANGED_ROWS = { INSERT: 'new', UPDATE: 'new', DELETE: 'old' };

const SETUP = [
  'CREATE TEMP TABLE IF NOT EXISTS changedCapsules (id TEXT PRIMARY KEY)',
  ...Object.entries(CAPSULE_ID_COLUMNS).flatMap(([table, column]) =>
    Object.entries(CHANGED_ROWS).map(
      ([event, row]) =>
        `CREATE TEMP TRIGGER IF NOT EXISTS ${table}_${event}
          AFTER ${event} ON main.${table} BEGIN
          INSERT INTO changedCapsules VALUES (${row}.${column})
          ON CONFLICT DO NOTHING;
        END`
    )
  )
];

export async function startChangeLog(db: Db): Promise<void> {
  for (const statement of SETUP) await db.run(sql.raw(statement));
}

/** The capsules that were added, changed or deleted since the last call. */
export async function takeChanges(db: Db): Promise<string[]> {
  const rows = await db.values<[string]>(
    sql`DELETE FROM changedCapsules RETURNING id`
  );
  return rows.flat();
}
