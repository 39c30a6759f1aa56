import type { Kysely } from 'kysely';
import type { Unsubscribe } from '@/services/Subscription';
import type { OutboxRow, Tables } from './tables';

/** What a read needs. Both `Database` and `WriteTransaction` provide it. */
export interface DatabaseReader {
  readonly sql: Kysely<Tables>;
}

export interface WriteTransaction extends DatabaseReader {
  /** The instant at which the transaction began, corrected by the server's clock. */
  readonly now: string;
  readonly isPro: boolean;
  /** The parameters that one statement may have on this connection. */
  readonly maxParameterCount: number;
  /** The outbox rows of this transaction. They are inserted in one statement before it commits. */
  readonly outboxRows: OutboxRow[];
}

export interface CommitEvent {
  /** True if the transaction added to the outbox, false for a pull or for bookkeeping. */
  hasLocalChanges: boolean;
}

export interface WriteOptions<Result> {
  /** Returns whether to notify subscribers, so that screens read again. By default they do. */
  shouldNotify?: (result: Result) => boolean;
}

export interface Database extends DatabaseReader {
  /**
   * Runs `work` in one transaction and then notifies subscribers. There is one connection, so
   * `work` must read through its `transaction`: a query on `Database.sql` would wait for ever.
   */
  write<Result>(
    work: (transaction: WriteTransaction) => Promise<Result>,
    options?: WriteOptions<Result>,
  ): Promise<Result>;
  subscribe(listener: (event: CommitEvent) => void): Unsubscribe;
  /** Stores the server's time minus the device's, which corrects `WriteTransaction.now`. */
  setClockOffset(clockOffsetMs: number): Promise<void>;
  close(): Promise<void>;
}
