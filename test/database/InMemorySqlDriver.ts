import initSqlJs, { type Database as SqlJsDatabase, type SqlJsStatic } from 'sql.js';
import { MAX_PARAMETER_COUNT } from '@/database/batchStatements';
import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '@/services/SqlDriver';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Android binds the parameters of any other statement as text, and null as an empty string. */
function bindLikeAndroid(sql: string, parameters: readonly SqlValue[]): SqlValue[] {
  const bindsByType = /^\s*(insert|update|delete)\s/i.test(sql);
  return parameters.map(value => (bindsByType ? value : String(value ?? '')));
}

/** Real SQLite in memory, with the phone's binding rules. Its data survives `close` and `open`. */
export class InMemorySqlDriver implements SqlDriver {
  /** Every statement that was executed, in order. */
  readonly statements: string[] = [];
  /** While set, a statement for which it returns true fails. */
  shouldFail: ((sql: string) => boolean) | null = null;
  private database: SqlJsDatabase | undefined;

  constructor(private readonly fileBytes?: Uint8Array) {}

  async open(): Promise<SqlConnection> {
    sqlJsPromise ??= initSqlJs();
    const sqlJs = await sqlJsPromise;
    const database = (this.database ??= new sqlJs.Database(this.fileBytes));
    return {
      execute: async (sql, parameters) => this.execute(database, sql, parameters),
      close: async () => {},
    };
  }

  exportFile(): Uint8Array {
    return this.database?.export() ?? new Uint8Array();
  }

  private execute(database: SqlJsDatabase, sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    this.statements.push(sql);
    if (this.shouldFail?.(sql)) {
      throw new Error('disk I/O error');
    }
    if (parameters.length > MAX_PARAMETER_COUNT) {
      throw new Error(`too many SQL variables: ${parameters.length}`);
    }
    const statement = database.prepare(sql);
    try {
      statement.bind(bindLikeAndroid(sql, parameters));
      const columnNames = statement.getColumnNames();
      const rows: SqlRow[] = [];
      while (statement.step()) {
        const values = statement.get() as SqlValue[];
        const row: SqlRow = {};
        columnNames.forEach((name, index) => (row[name] = values[index] ?? null));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
