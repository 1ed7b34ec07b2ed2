// expo-sqlite's web build gives each BLOB as a view of SQLite's own memory, so
// one row overwrites the one before. Text is copied, so BLOBs travel as text.
import { Buffer } from 'buffer';
import type { SqlConnection, SqlValue } from '~/app/lib/services/sql';

const encode = (column: string): string =>
  `CASE typeof(${column}) WHEN 'blob' THEN 'b' || hex(${column})
    WHEN 'text' THEN 't' || ${column} ELSE ${column} END`;

function decode(value: SqlValue): SqlValue {
  if (typeof value !== 'string') return value;
  const text = value.slice(1);
  return value[0] === 'b' ? new Uint8Array(Buffer.from(text, 'hex')) : text;
}

export const withBlobsAsText =
  ({ query }: SqlConnection): SqlConnection['query'] =>
  async (statement, params) => {
    if (!/^\s*(select|with)\b/i.test(statement))
      return query(statement, params);
    // One row of nulls, as wide as the result.
    const [nulls = []] = await query(
      `SELECT result.* FROM (SELECT 1)
        LEFT JOIN (SELECT * FROM (${statement}) LIMIT 0) AS result`,
      params
    );
    const columns = nulls.map((_, index) => `column${index}`);
    const rows = await query(
      `WITH result (${columns.join()}) AS (${statement})
        SELECT ${columns.map(encode).join()} FROM result`,
      params
    );
    return rows.map(row => row.map(decode));
  };
