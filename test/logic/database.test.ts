import { sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import {
  databaseVersion,
  migrate,
  openDatabase
} from '~/app/lib/storage/database';
import { MIGRATIONS } from '~/app/lib/storage/migrations';
import * as tables from '~/app/lib/storage/schema';
import { createPhone, sealCapsule } from '../support/phone';

const rows = (database, statement) =>
  database.read(db => db.values(sql.raw(statement)));

async function migrated(driver = createPhone().services.sql) {
  const database = await openDatabase(driver, 'test.db');
  await migrate(database);
  return database;
}

test('schema.ts describes what the migrations make', async () => {
  const made = await rows(
    await migrated(),
    `SELECT t.name, c.name, lower(c.type), c."notnull", c.pk
     FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'`
  );
  const declared = Object.values(tables)
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.map(column => [
        name,
        column.name,
        column.getSQLType(),
        +column.notNull,
        +column.primary
      ])
    );
  expect(made.map(String).sort()).toEqual(declared.map(String).sort());
});

test('missing migrations apply together, or change nothing', async () => {
  const database = await migrated();
  const state = async () => [
    await databaseVersion(database),
    await rows(database, 'SELECT * FROM sealDays')
  ];
  const next = [
    ...MIGRATIONS,
    [
      'ALTER TABLE sealDays ADD note TEXT',
      "INSERT INTO sealDays VALUES ('a', 'b')"
    ]
  ];
  await expect(
    migrate(database, [...next, ['DROP TABLE absent']])
  ).rejects.toBeDefined();
  expect(await state()).toEqual([MIGRATIONS.length, []]);
  await migrate(database, next);
  await migrate(database, next);
  expect(await state()).toEqual([next.length, [['a', 'b']]]);
});

test('deleted rows are overwritten, and no log outlives a commit', async () => {
  expect(
    await rows(
      await migrated(),
      'SELECT * FROM pragma_journal_mode, pragma_secure_delete, pragma_foreign_keys, pragma_synchronous'
    )
  ).toEqual([['delete', 1, 1, 3]]);
});

test('a database that cannot grow says that space is short', async () => {
  const journal = await createPhone().open();
  await rows(journal, 'PRAGMA max_page_count = 1');
  await expect(
    sealCapsule(journal, { body: 'a'.repeat(20_000) })
  ).rejects.toThrow('noSpace');
});

test('an error never quotes the values of its statement', async () => {
  const database = await migrated();
  const error = await database
    .transact(db =>
      db
        .insert(tables.sealDays)
        .values([{ day: 'private' }, { day: 'private' }])
    )
    .catch(error => error);
  expect(error.message).toBe('UNIQUE constraint failed: sealDays.day');
});

test('after a rollback fails, nothing reads what it should have undone', async () => {
  const { sql: driver } = createPhone().services;
  let failing = [];
  const database = await migrated({
    async open(name) {
      const { query, close } = await driver.open(name);
      return {
        close,
        query: (statement, params) =>
          failing.includes(statement)
            ? Promise.reject(new Error('I/O'))
            : query(statement, params)
      };
    }
  });
  failing = ['COMMIT', 'ROLLBACK'];
  const count = () => database.read(async db => db.$count(tables.settings));
  await expect(
    database.transact(db => db.delete(tables.settings))
  ).rejects.toThrow('I/O');
  await expect(count()).rejects.toThrow('I/O');
  failing = [];
  expect(await count()).toBe(1);
});
