import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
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

export async function openDatabase(
  driver: Sql,
  name: string
): Promise<Database> {
  const connection = await driver.open(name);
  const queue = new Mutex();
  const db = drizzle(async (statement, params) => {
    try {
      return { rows: await connection.query(statement, params) };
    } catch (error) {
      throw /disk is full/.test(String(error)) ? new Failure('noSpace') : error;
    }
  });
  try {
    for (const pragma of PRAGMAS) await db.run(sql.raw(`PRAGMA ${pragma}`));
  } catch (error) {
    await connection.close();
    throw error;
  }
  return {
    read: work => queue.runExclusive(() => work(db)),
    transact: work =>
      queue.runExclusive(async () => {
        try {
          await db.run(sql`BEGIN IMMEDIATE`);
          const result = await work(db);
          await db.run(sql`COMMIT`);
          return result;
        } catch (error) {
          // After some errors SQLite has rolled back by itself.
          await db.run(sql`ROLLBACK`).catch(() => {});
          throw error;
        }
      }),
    close: () => queue.runExclusive(() => connection.close())
  };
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
