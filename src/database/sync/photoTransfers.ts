import { sql as rawSql } from 'kysely';
import { ID_CHUNK_SIZE } from '@/database/batchStatements';
import type { Database, DatabaseReader } from '@/database/Database';
import { storePhotoFileRows } from '@/database/photos/photoFiles';
import { getRecords } from '@/database/records/readRecords';
import { storeLocalRecords } from '@/database/records/storeRecords';
import { buildRevisedRecord } from '@/database/records/writeRecords';
import type { UploadState } from '@/domain/records/photo';
import { splitIntoChunks } from '@/utils/collections';

export interface RemotePhoto {
  photoId: string;
  remoteId: string;
}

/**
 * Returns the live photos whose file is not on the server, except those that it refused. Failed
 * uploads come last, so that one photo cannot hold up the rest.
 */
export async function listPhotoIdsToUpload({ sql }: DatabaseReader): Promise<string[]> {
  const rows = await sql
    .selectFrom('photoFiles')
    .innerJoin('photos', 'photos.id', 'photoFiles.photoId')
    .leftJoin('outbox', join =>
      join.on('outbox.type', '=', 'photo').onRef('outbox.id', '=', 'photos.id'),
    )
    .select('photoId')
    .where('uploadState', '<>', 'uploaded')
    .where('photos.deletedAt', 'is', null)
    .where('outbox.errorCode', 'is', null)
    .orderBy(builder => builder('uploadState', '=', 'failed'))
    .orderBy('photos.createdAt', 'desc')
    .execute();
  return rows.map(row => row.photoId);
}

/** Returns the visible photos whose file is only on the server, those of recent prints first. */
export function listPhotosToDownload({ sql }: DatabaseReader): Promise<RemotePhoto[]> {
  return sql
    .selectFrom('photos')
    .innerJoin('printJobs', 'printJobs.id', 'photos.printJobId')
    .select(['photos.id as photoId', 'remoteId'])
    .where('photos.id', 'not in', sql.selectFrom('photoFiles').select('photoId'))
    .where('remoteId', 'is not', null)
    .where('photos.deletedAt', 'is', null)
    .where('printJobs.deletedAt', 'is', null)
    .orderBy('printJobs.startedAt', 'desc')
    .orderBy('sortIndex')
    .$narrowType<{ remoteId: string }>()
    .execute();
}

export async function setUploadState(
  { sql }: DatabaseReader,
  photoId: string,
  uploadState: UploadState,
): Promise<void> {
  await sql.updateTable('photoFiles').set({ uploadState }).where('photoId', '=', photoId).execute();
}

/** Lists the photo among the failed records, which stops its uploads until a retry. */
export async function markUploadRefused(
  reader: DatabaseReader,
  photoId: string,
  errorCode: string,
): Promise<void> {
  // One statement, so that an edit cannot come between reading `writeId` and storing it.
  await rawSql`insert into outbox (type, id, writeId, errorCode)
    select 'photo', id, writeId, ${errorCode} from photos where id = ${photoId}
    on conflict (type, id) do update set errorCode = excluded.errorCode`.execute(reader.sql);
}

/** Records that each of `transfers` now has its file on both the device and the server. */
export async function completeTransfers(
  database: Database,
  transfers: readonly RemotePhoto[],
): Promise<void> {
  if (transfers.length === 0) {
    return;
  }
  await database.write(async transaction => {
    const remoteIds = new Map(transfers.map(({ photoId, remoteId }) => [photoId, remoteId]));
    const photos = await getRecords(transaction, 'photo', [...remoteIds.keys()]);
    const revisedPhotos = photos.flatMap(photo => {
      const remoteId = remoteIds.get(photo.id);
      // A needless write could outrank, and so undo, a delete that this device has not pulled yet.
      return photo.deletedAt === null && photo.remoteId !== remoteId
        ? [buildRevisedRecord(transaction, 'photo', photo, { remoteId })]
        : [];
    });
    await storeLocalRecords(transaction, 'photo', revisedPhotos);

    await storePhotoFileRows(transaction, [...remoteIds.keys()], 'uploaded');
  });
}

/** Returns the photos whose record is purged and whose file may still be on the device. */
export async function listPurgedPhotoIds({ sql }: DatabaseReader): Promise<string[]> {
  const rows = await sql
    .selectFrom('photoFiles')
    .select('photoId')
    .where('photoId', 'not in', sql.selectFrom('photos').select('id'))
    .execute();
  return rows.map(row => row.photoId);
}

export async function deletePhotoFileRows(
  { sql }: DatabaseReader,
  photoIds: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(photoIds, ID_CHUNK_SIZE)) {
    await sql.deleteFrom('photoFiles').where('photoId', 'in', chunk).execute();
  }
}
