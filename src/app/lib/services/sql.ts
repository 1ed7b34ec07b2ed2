export type SqlValue = string | number | Uint8Array | null;

export interface SqlConnection {
  /** Runs one statement. Each row holds its values in column order. */
  query(statement: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface Sql {
  /** Opens a SQLite database by file name, creating an empty one if absent. */
  open(name: string): Promise<SqlConnection>;
}
