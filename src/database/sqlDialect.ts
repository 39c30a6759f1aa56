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
import { Mutex } from '@/utils/Mutex';

/** One query's or one transaction's use of the shared `SqlConnection`. */
class Session implements DatabaseConnection {
  private hasLock = false;

  constructor(
    private readonly connection: SqlConnection,
    private readonly mutex: Mutex,
  ) {}

  async acquireLock(): Promise<void> {
    await this.mutex.acquire();
    this.hasLock = true;
  }

  releaseLock(): void {
    if (this.hasLock) {
      this.hasLock = false;
      this.mutex.release();
    }
  }

  /** Outside a transaction, holds the lock only to send, so that the next read need not wait for the result. */
  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.hasLock) {
      return this.sendQuery(query);
    }
    await this.acquireLock();
    const result = this.sendQuery<Row>(query);
    this.releaseLock();
    return result;
  }

  streamQuery(): never {
    throw new Error('SqlConnection does not support streaming queries.');
  }

  private async sendQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const rows = await this.connection.execute(sql, parameters as readonly SqlValue[]);
    return { rows: rows as Row[] };
  }
}

/** Shares one `SqlConnection`. A transaction has it to itself from `begin` to its end. */
class SingleConnectionDriver implements Driver {
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<Session> {
    return new Session(this.connection, this.mutex);
  }

  async releaseConnection(session: Session): Promise<void> {
    session.releaseLock();
  }

  async beginTransaction(session: Session): Promise<void> {
    await session.acquireLock();
    await session.executeQuery(CompiledQuery.raw('begin'));
  }

  async commitTransaction(session: Session): Promise<void> {
    await session.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(session: Session): Promise<void> {
    // SQLite rolls back by itself on a full disk. The explicit rollback then fails, and its error
    // would replace the one that names the cause.
    await session.executeQuery(CompiledQuery.raw('rollback')).catch(() => undefined);
  }

  async destroy(): Promise<void> {
    await this.mutex.acquire();
    await this.connection.close().finally(() => this.mutex.release());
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
