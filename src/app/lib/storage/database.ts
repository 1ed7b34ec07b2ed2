import { Mutex } from 'async-mutex';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Failure } from '../failure';
import type { Sql } from '../services/sql';
import { MIGRATIONS } from './migrations';

export type Db = SqliteRemoteDatabase;

export type DbWork<T> = (db: Db) => Promise<T>;

/** One connection behind one queue: work must not wait for other work. */
export interface Database {
  read<T>(work: DbWork<T>): Promise<T>;
  transact<T>(work: DbWork<T>): Promise<T>;
  /** Resolves if any work meets a part of the file that cannot be read. */
  whenCorrupt: Promise<void>;
  close(): Promise<void>;
}

// SQLite's default rollback journal is deleted at each commit, so unlike a
// write-ahead log it keeps no copy of a deleted row. EXTRA makes that commit
// durable before the files that it released are removed.
const PRAGMAS = [
  'foreign_keys = ON',
  'secure_delete = ON',
  'synchronous = EXTRA',
  'temp_store = MEMORY'
];

// The drivers give SQLite's own wording, and no error codes.
const FULL = /disk is full/;
const CORRUPT = /disk image is malformed|not a database/;
const ROLLED_BACK = /no transaction is active/;

export async function openDatabase(
  driver: Sql,
  name: string
): Promise<Database> {
  const connection = await driver.open(name);
  try {
    for (const pragma of PRAGMAS) await connection.query(`PRAGMA ${pragma}`);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const db = drizzle(async (statement, params) => ({
    rows: await connection.query(statement, params)
  }));
  const queue = new Mutex();
  let reportCorruption = (): void => {};
  let uncommitted = false;

  const rollBack = async (): Promise<void> => {
    await connection.query('ROLLBACK').catch((error: unknown) => {
      // After some errors SQLite has rolled back by itself.
      if (!ROLLED_BACK.test(String(error))) throw error;
    });
    uncommitted = false;
  };

  const read: Database['read'] = work =>
    queue.runExclusive(async () => {
      try {
        // After a failed rollback, a sweep would take deleted rows for gone.
        if (uncommitted) await rollBack();
        return await work(db);
      } catch (error) {
        // Drizzle's own error quotes the statement's values.
        const cause = error instanceof DrizzleQueryError ? error.cause : error;
        if (CORRUPT.test(String(cause))) reportCorruption();
        throw FULL.test(String(cause)) ? new Failure('noSpace') : cause;
      }
    });

  return {
    read,
    transact: work =>
      read(async () => {
        try {
          uncommitted = true;
          await connection.query('BEGIN IMMEDIATE');
          const result = await work(db);
          await connection.query('COMMIT');
          uncommitted = false;
          return result;
        } catch (error) {
          await rollBack().catch(() => {});
          throw error;
        }
      }),
    whenCorrupt: new Promise(resolve => (reportCorruption = resolve)),
    // Failing to close must not make committed work look failed.
    close: () => queue.runExclusive(() => connection.close().catch(() => {}))
  };
}

/** Whether a table's pages are sound and its indexes agree with its rows. */
export async function isIntact(db: Db, table: SQLiteTable): Promise<boolean> {
  const [row] = await db.values<[string]>(
    sql`PRAGMA integrity_check(${table})`
  );
  return row?.[0] === 'ok';
}

export async function databaseVersion(database: Database): Promise<number> {
  const [row] = await database.read(db =>
    db.values<[number]>(sql`PRAGMA user_version`)
  );
  return row?.[0] ?? 0;
}

/** Applies the missing migrations: all of them, or none. */
export async function migrate(
  database: Database,
  migrations: string[][] = MIGRATIONS
): Promise<void> {
  const missing = migrations.slice(await databaseVersion(database)).flat();
  if (missing.length === 0) return;
  await database.transact(async db => {
    for (const statement of missing) await db.run(sql.raw(statement));
    await db.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
