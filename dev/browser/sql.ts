import { Mutex } from 'async-mutex';
import type { Sql } from '~/app/lib/services/sql';
import { sql as deviceSql } from '~/device/sql';
import { withBlobsAsText } from './blobsAsText';

// In a browser every connection shares one worker, which mixes up calls that
// overlap.
const worker = new Mutex();

/** The phone's own adapter, on expo-sqlite's WebAssembly build. */
export const sql: Sql = {
  async open(name) {
    const connection = await worker.runExclusive(() => deviceSql.open(name));
    const query = withBlobsAsText(connection);
    return {
      query: (...call) => worker.runExclusive(() => query(...call)),
      close: () => worker.runExclusive(() => connection.close())
    };
  }
};
