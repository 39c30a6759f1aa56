import { sql, type AliasedRawBuilder } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';

/** Returns the print's photos in display order, the cover first. */
export function listPrintPhotos(reader: DatabaseReader, printJobId: string): Promise<DraftPhoto[]> {
  return reader.sql
    .selectFrom('photos')
    .select(['id', 'width', 'height'])
    .where('printJobId', '=', printJobId)
    .where('deletedAt', 'is', null)
    .orderBy('sortIndex')
    .orderBy('id')
    .execute();
}

/** A column for a query on `printJobs`: the id of each print's cover, or null without photos. */
export function selectCoverPhotoId(): AliasedRawBuilder<string | null, 'coverPhotoId'> {
  return sql<string | null>`(
    select photos.id from photos
    where photos.printJobId = printJobs.id and photos.deletedAt is null
    order by photos.sortIndex, photos.id limit 1)`.as('coverPhotoId');
}
