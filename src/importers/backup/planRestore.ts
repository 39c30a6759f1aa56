import type { DatabaseReader } from '@/database/Database';
import { listStoredPhotoIds } from '@/database/photos/photoFiles';
import { listRecordVersions, type StoredVersion } from '@/database/records/listRecordVersions';
import { isNewerVersion } from '@/domain/records/metadata';
import { RECORD_TYPES, type RecordOf, type RecordType } from '@/domain/records/recordTypes';
import { indexById, sumBy } from '@/utils/collections';
import type { Backup } from './Backup';

/** What a restore does with the backup's records of one type. */
export interface RestoreChanges {
  type: RecordType;
  missing: RecordOf<RecordType>[];
  /** Deleted on this device, with the tombstone's `updatedAt` where that is later. */
  deleted: RecordOf<RecordType>[];
  /** Newer in the backup than on this device. */
  newer: RecordOf<RecordType>[];
  unchangedCount: number;
}

export interface RestorePlan {
  changes: RestoreChanges[];
  /** The photos whose file is in the backup and not on this device. */
  photoFileIds: string[];
  /** The photos that are left out, since no file of theirs is in the backup, here or synced. */
  unavailablePhotoCount: number;
}

export async function planRestore(reader: DatabaseReader, backup: Backup): Promise<RestorePlan> {
  const storedPhotoIds = await listStoredPhotoIds(reader);
  const photos = backup.records.photo.filter(
    ({ id, remoteId }) =>
      backup.photoReaders.has(id) || storedPhotoIds.has(id) || remoteId !== null,
  );
  const records = { ...backup.records, photo: photos };

  const changes: RestoreChanges[] = [];
  for (const type of RECORD_TYPES) {
    const versions = indexById(await listRecordVersions(reader, type));
    changes.push(compareRecords(type, records[type], versions));
  }
  return {
    changes,
    photoFileIds: [...backup.photoReaders.keys()].filter(id => !storedPhotoIds.has(id)),
    unavailablePhotoCount: backup.records.photo.length - photos.length,
  };
}

export function hasChanges({ changes, photoFileIds }: RestorePlan): boolean {
  return photoFileIds.length + sumBy(changes, countChangedRecords) > 0;
}

export function countChangedRecords({ missing, deleted, newer }: RestoreChanges): number {
  return missing.length + deleted.length + newer.length;
}

function compareRecords(
  type: RecordType,
  records: RecordOf<RecordType>[],
  versions: Map<string, StoredVersion>,
): RestoreChanges {
  const changes: RestoreChanges = { type, missing: [], deleted: [], newer: [], unchangedCount: 0 };
  for (const record of records) {
    const stored = versions.get(record.id);
    if (!stored) {
      changes.missing.push(record);
    } else if (stored.deletedAt !== null) {
      const { updatedAt } = isNewerVersion(record, stored) ? record : stored;
      changes.deleted.push({ ...record, updatedAt });
    } else if (isNewerVersion(record, stored)) {
      changes.newer.push(record);
    } else {
      changes.unchangedCount += 1;
    }
  }
  return changes;
}
