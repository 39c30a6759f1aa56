import type { Database } from '@/database/Database';
import { createPrintJob } from '@/database/printJobs/writePrintJobs';
import type { PhotoStorage } from '@/services/PhotoStorage';
import { createId } from '@/utils/ids';
import { buildPrintJobInput, seedPrinter, seedSpool } from './factories';

export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x01, 0xff, 0xd9);

/** Stores a printer, a spool and a 50 g print with text that needs escaping, and one photo. */
export async function seedPrintWithPhoto(logbook: {
  database: Database;
  photoStorage: PhotoStorage;
}) {
  const { database, photoStorage } = logbook;
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  const photo = { id: createId(), width: 1600, height: 1200 };
  await photoStorage.writePhoto(photo.id, PHOTO_BYTES);
  const printJob = await createPrintJob(
    database,
    buildPrintJobInput({
      printer,
      spool,
      name: 'Würfel, "190°C"',
      notes: 'First line\nSecond line',
    }),
    { photoChanges: { photos: [photo], removedPhotoIds: [] } },
  );
  return { printer, spool, printJob, photo };
}
