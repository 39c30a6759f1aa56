export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** The parameters that one statement may have, if that is more than the phones' 999. */
  readonly maxParameterCount?: number;
  /**
   * Runs one statement, `begin`, `commit` and `rollback` included, and returns its rows. Calls may
   * overlap, and run in the order in which they were made.
   */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** The device's SQLite database. */
export interface SqlDriver {
  open(): Promise<SqlConnection>;
}
