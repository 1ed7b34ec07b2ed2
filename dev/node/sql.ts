import { mkdirSync } from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import type { Sql } from '~/app/lib/services/sql';

/** Real SQLite files in `folder`. */
export const createNodeSql = (folder: string): Sql => ({
  async open(name) {
    mkdirSync(folder, { recursive: true });
    const database = new DatabaseSync(`${folder}/${name}`, {
      returnArrays: true,
      // Off until the app turns them on, as on a phone.
      enableForeignKeyConstraints: false
    });
    return {
      query: async (statement, params = []) =>
        database.prepare(statement).all(...params),
      close: async () => database.close()
    };
  }
});
