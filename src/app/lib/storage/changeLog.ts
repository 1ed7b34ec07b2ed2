// SQLite itself notes which capsules a write touched, so no writer can forget
// to, and a rollback takes its notes along. The log holds ids alone, in a
// temporary table that lives in memory and ends with the connection.
import { sql } from 'drizzle-orm';
import type { Db } from './database';

const CAPSULE_ID_COLUMNS = { capsules: 'id', attachments: 'capsuleId' };
const CHANGED_ROWS = { INSERT: 'new', UPDATE: 'new', DELETE: 'old' };

interface ChangeLog {
  start(db: Db): Promise<void>;
  /** The capsules that were added, changed or deleted since the last call. */
  take(db: Db): Promise<string[]>;
}

/** Taking from a log empties it, so each reader has its own. */
export function changeLogFor(reader: 'collection' | 'timeline'): ChangeLog {
  const log = `${reader}Changes`;
  const setup = [
    `CREATE TEMP TABLE IF NOT EXISTS ${log} (id TEXT PRIMARY KEY)`,
    ...Object.entries(CAPSULE_ID_COLUMNS).flatMap(([table, column]) =>
      Object.entries(CHANGED_ROWS).map(
        ([event, row]) =>
          `CREATE TEMP TRIGGER IF NOT EXISTS ${log}_${table}_${event}
            AFTER ${event} ON main.${table} BEGIN
            INSERT INTO ${log} VALUES (${row}.${column})
            ON CONFLICT DO NOTHING;
          END`
      )
    )
  ];
  return {
    async start(db) {
      for (const statement of setup) await db.run(sql.raw(statement));
    },
    async take(db) {
      const rows = await db.values<[string]>(
        sql.raw(`DELETE FROM ${log} RETURNING id`)
      );
      return rows.flat();
    }
  };
}
