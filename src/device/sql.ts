import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql, SqlValue } from '~/app/lib/services/sql';
import { bareBytes } from './bytes';

const bindable = (value: SqlValue): SqlValue =>
  ArrayBuffer.isView(value) ? bareBytes(value) : value;

export const sql: Sql = {
  async open(name) {
    // By default the library hands out one shared connection for each file.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      async query(source, params = []) {
        const statement = await database.prepareAsync(source);
        try {
          // Raw rows keep both of two joined columns that share a name.
          const result = await statement.executeForRawResultAsync<
            Record<string, SqlValue>
          >(params.map(bindable));
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync()
    };
  }
};
