export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement, `begin`, `commit` and `rollback` included, and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** The device's SQLite database. Callers run one statement at a time. */
export interface SqlDriver {
  open(): Promise<SqlConnection>;
}
