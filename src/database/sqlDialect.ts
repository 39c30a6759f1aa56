import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '@/services/SqlDriver';

/** Gives Kysely one `SqlConnection`, to one query or transaction at a time. */
class SingleConnectionDriver implements Driver, DatabaseConnection {
  private isAcquired = false;
  private readonly waitingCallers: (() => void)[] = [];

  constructor(private readonly connection: SqlConnection) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    if (this.isAcquired) {
      await new Promise<void>(resolve => this.waitingCallers.push(resolve));
    }
    this.isAcquired = true;
    return this;
  }

  async releaseConnection(): Promise<void> {
    const resumeNextCaller = this.waitingCallers.shift();
    this.isAcquired = resumeNextCaller !== undefined;
    resumeNextCaller?.();
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('begin'));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    // SQLite rolls back by itself on a full disk. The explicit rollback then fails, and its error
    // would replace the one that names the cause.
    await this.executeQuery(CompiledQuery.raw('rollback')).catch(() => undefined);
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const rows = await this.connection.execute(sql, parameters as readonly SqlValue[]);
    return { rows: rows as Row[] };
  }

  streamQuery(): never {
    throw new Error('SqlConnection does not support streaming queries.');
  }

  async destroy(): Promise<void> {
    await this.acquireConnection();
    await this.connection.close().finally(() => this.releaseConnection());
  }
}

export function createSqlDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new SingleConnectionDriver(connection),
    createIntrospector: kysely => new SqliteIntrospector(kysely),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
