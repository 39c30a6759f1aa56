import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@/services/SqlDriver';
import { bindValue, createRowReader } from './statementValues';

const MAX_CACHED_STATEMENT_COUNT = 100;

/** Runs SQL on `database`, and keeps the most recently used statements prepared. */
export class StatementExecutor {
  /** In order of last use, oldest first. */
  private readonly statements = new Map<string, PreparedStatement>();

  constructor(
    private readonly sqlite: Sqlite3Static,
    private readonly database: Database,
  ) {}

  execute(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const statement = this.statements.get(sql) ?? this.database.prepare(sql);
    this.statements.delete(sql);
    try {
      const rows = this.runStatement(statement, parameters);
      this.cacheStatement(sql, statement.reset(true));
      return rows;
    } catch (error) {
      statement.finalize();
      throw error;
    }
  }

  /** Also finalizes the cached statements. */
  close(): void {
    this.database.close();
  }

  private runStatement(statement: PreparedStatement, parameters: readonly SqlValue[]): SqlRow[] {
    const { sqlite, database } = this;
    const { pointer } = statement;
    if (pointer === undefined) {
      throw new Error('The statement is finalized, because the database is closed.');
    }
    parameters.forEach((value, index) =>
      database.checkRc(bindValue(sqlite, pointer, index + 1, value)),
    );

    const rows: SqlRow[] = [];
    // A schema change can alter the columns at the first step, so they are read after it.
    let readRow: (() => SqlRow) | undefined;
    while (statement.step()) {
      readRow ??= createRowReader(sqlite, pointer, statement.getColumnNames());
      rows.push(readRow());
    }
    return rows;
  }

  private cacheStatement(sql: string, statement: PreparedStatement): void {
    this.statements.set(sql, statement);
    const [oldestEntry] = this.statements;
    if (oldestEntry && this.statements.size > MAX_CACHED_STATEMENT_COUNT) {
      const [oldestSql, oldestStatement] = oldestEntry;
      this.statements.delete(oldestSql);
      oldestStatement.finalize();
    }
  }
}
