// expo-sqlite's web build gives each BLOB as a view of SQLite's own memory, so
// one row overwrites the one before. Text is copied, so BLOBs travel as text.
import type { SqlConnection, SqlValue } from '~/app/lib/services/sql';

const encode = (column: string): string =>
  `CASE typeof(${column}) WHEN 'blob' THEN 'b' || hex(${column})
    WHEN 'text' THEN 't' || ${column} ELSE ${column} END`;

function decode(value: SqlValue): SqlValue {
  if (typeof value !== 'string') return value;
  const text = value.slice(1);
  return value[0] === 'b' ? Uint8Array.fromHex(text) : text;
}

export function withBlobsAsText({
  query
}: SqlConnection): SqlConnection['query'] {
  const widths = new Map<string, number>();
  return async (statement, params) => {
    if (!/^\s*(select|with)\b/i.test(statement))
      return query(statement, params);
    let length = widths.get(statement);
    if (length === undefined) {
      // One row of nulls, as wide as the result.
      const [nulls = []] = await query(
        `SELECT result.* FROM (SELECT 1)
          LEFT JOIN (SELECT * FROM (${statement}) LIMIT 0) AS result`,
        params
      );
      widths.set(statement, (length = nulls.length));
    }
    const columns = Array.from({ length }, (_, index) => `column${index}`);
    const rows = await query(
      `WITH result (${columns.join()}) AS (${statement})
        SELECT ${columns.map(encode).join()} FROM result`,
      params
    );
    return rows.map(row => row.map(decode));
  };
}
