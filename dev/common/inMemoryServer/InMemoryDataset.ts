import type { Schemas } from '@/api/types';
import { isNewerVersion } from '@/domain/records/metadata';
import { CHILD_RELATIONS } from '@/domain/records/recordTypes';
import {
  parseSyncRecord,
  TOMBSTONE_RETENTION_DAYS,
  type SyncRecord,
} from '@/domain/records/syncRecord';
import type { Clock } from '@/services/Clock';
import { createId } from '@/utils/ids';
import { BYTES_PER_KILOBYTE, MS_PER_DAY } from '@/utils/units';

const MAX_RECORD_LENGTH = 64 * BYTES_PER_KILOBYTE;
const MAX_CLOCK_SKEW_MS = MS_PER_DAY;

type PushResult = Schemas['PushResult'];

interface StoredRecord {
  record: SyncRecord;
  revision: number;
  receivedAtMs: number;
}

function getParentId({ type, data }: SyncRecord): unknown {
  const relation = CHILD_RELATIONS.find(({ childType }) => childType === type);
  const fields: Record<string, unknown> | null = data;
  return relation && fields?.[relation.parentIdField];
}

function resolveConflict(pushed: SyncRecord, stored?: SyncRecord): 'write' | 'replay' | 'lose' {
  if (stored === undefined || isNewerVersion(pushed, stored)) {
    return 'write';
  }
  if (isNewerVersion(stored, pushed)) {
    return 'lose';
  }
  // A child keeps its version when it is purged with its parent, and the live copy wins.
  if (stored.data === null && pushed.deletedAt === null) {
    return 'write';
  }
  return pushed.data === null && stored.deletedAt === null ? 'lose' : 'replay';
}

/** One account's records and photo files. */
export class InMemoryDataset {
  readonly id = createId();
  media = new Map<string, Uint8Array>();
  /** While set, every record that would be written is rejected with this code. */
  rejectionCode: PushResult['code'] = null;
  /** In the order of their revisions. */
  private records = new Map<string, StoredRecord>();
  private lastRevision = 0;

  constructor(private readonly clock: Clock) {}

  get revision(): number {
    return this.lastRevision;
  }

  listRecords(): SyncRecord[] {
    return [...this.records.values()].map(stored => stored.record);
  }

  pushRecord(value: { id: string }): PushResult {
    const result = { id: value.id, code: null, message: null, isMediaMissing: false };
    const record = parseSyncRecord(value);
    const code = record === null ? 'invalid_record' : this.findRejectionCode(record);
    if (record === null || code !== null) {
      return { ...result, status: 'rejected', code };
    }

    const stored = this.records.get(record.id);
    const resolution = resolveConflict(record, stored?.record);
    if (resolution === 'write') {
      this.storeRecord(record);
    } else if (resolution === 'lose' && stored) {
      this.storeRecord(stored.record, stored.receivedAtMs);
    }
    const isWinnerLive = this.records.get(record.id)?.record.deletedAt === null;
    if (isWinnerLive && (record.deletedAt !== null || stored?.record.deletedAt)) {
      this.renumberChildren(record.id);
    }

    if (resolution === 'lose') {
      return { ...result, status: 'superseded' };
    }
    const isLivePhoto = record.type === 'photo' && record.deletedAt === null;
    const isMediaMissing = isLivePhoto && !this.media.has(record.id);
    return { ...result, status: 'accepted', isMediaMissing };
  }

  pullPage(since: number, pageSize: number): Omit<Schemas['PullResponse'], 'serverTime'> {
    const changes = [...this.records.values()].filter(stored => stored.revision > since);
    const page = changes.slice(0, pageSize);
    return {
      records: page.map(stored => stored.record),
      cursor: page.at(-1)?.revision ?? since,
      hasMore: changes.length > page.length,
      remainingCount: changes.length - page.length,
    };
  }

  /** Stores `record` under a new revision, without validation. */
  storeRecord(record: SyncRecord, receivedAtMs = this.clock.getTime()): void {
    this.lastRevision += 1;
    this.records.delete(record.id);
    this.records.set(record.id, { record, revision: this.lastRevision, receivedAtMs });
  }

  /** Does what the real server's periodic purge does. */
  purgeTombstones(): void {
    const cutoffMs = this.clock.getTime() - TOMBSTONE_RETENTION_DAYS * MS_PER_DAY;
    for (const stored of [...this.records.values()]) {
      if (stored.record.deletedAt !== null && stored.receivedAtMs <= cutoffMs) {
        this.purgeRecord(stored);
      }
    }
    for (const stored of [...this.records.values()]) {
      if (this.records.get(String(getParentId(stored.record)))?.record.data === null) {
        this.purgeRecord(stored);
      }
    }
  }

  /** Returns a copy under a new `id`, as restoring a backup of the present state would leave it. */
  createBackup(): InMemoryDataset {
    const backup = new InMemoryDataset(this.clock);
    backup.records = new Map(this.records);
    backup.media = new Map(this.media);
    backup.lastRevision = this.lastRevision;
    return backup;
  }

  private findRejectionCode(record: SyncRecord): PushResult['code'] {
    if (Date.parse(record.updatedAt) > this.clock.getTime() + MAX_CLOCK_SKEW_MS) {
      return 'future_timestamp';
    }
    return JSON.stringify(record).length > MAX_RECORD_LENGTH
      ? 'record_too_large'
      : this.rejectionCode;
  }

  private purgeRecord(stored: StoredRecord): void {
    const { record } = stored;
    this.media.delete(record.id);
    if (record.deletedAt === null) {
      const deletedAt = new Date(this.clock.getTime()).toISOString();
      this.storeRecord({ ...record, deletedAt, data: null });
    } else {
      this.records.set(record.id, { ...stored, record: { ...record, data: null } });
    }
  }

  private renumberChildren(parentId: string): void {
    for (const { record, receivedAtMs } of [...this.records.values()]) {
      if (getParentId(record) === parentId) {
        this.storeRecord(record, receivedAtMs);
      }
    }
  }
}
