import type { Database } from '@/database/Database';
import { storePhotoChanges, type DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import type { PrintJob } from '@/domain/records/printJob';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import type { PhotoStorage } from '@/services/PhotoStorage';
import { createId } from '@/utils/ids';
import { renderVessel, type Scene } from './renderVessel';
import { VESSELS } from './vessels';

/** The scenes of each photographed print, newest first. */
const SCENES_BY_PRINT: readonly (readonly Scene[])[] = [
  [
    { elevation: 0.3, zoom: 1.1, backdropHex: '#E6DCCD' },
    { elevation: 0.65, zoom: 1.15, backdropHex: '#C9D3D8' },
    { elevation: 0.2, zoom: 2, backdropHex: '#E6DCCD' },
  ],
  [{ elevation: 0.32, zoom: 1.1, backdropHex: '#CBD8D2' }],
  [{ elevation: 0.28, zoom: 1.1, backdropHex: '#D9D4E0' }],
  [{ elevation: 0.35, zoom: 1.1, backdropHex: '#E8D5C8' }],
];

/** Adds drawn photos, in their own filament colours, to `printJobs`, which are newest first. */
export async function seedSamplePhotos(
  database: Database,
  photoStorage: PhotoStorage,
  printJobs: readonly PrintJob[],
): Promise<void> {
  const subjects = printJobs.flatMap(printJob => {
    const vessel = VESSELS[printJob.name];
    const newest = printJobs.find(
      ({ name, outcome }) => name === printJob.name && outcome === 'success',
    );
    return vessel && printJob === newest ? { printJob, vessel } : [];
  });

  for (const [index, { printJob, vessel }] of subjects.slice(0, SCENES_BY_PRINT.length).entries()) {
    const colorHexes = printJob.usages.flatMap(usage => getColorHexes(usage.spool));
    const photos = await Promise.all(
      (SCENES_BY_PRINT[index] ?? []).map(async (scene): Promise<DraftPhoto> => {
        const id = createId();
        const bytes = renderVessel(vessel, colorHexes, scene);
        return { id, ...(await photoStorage.importImage(id, { bytes })) };
      }),
    );
    await database.write(transaction =>
      storePhotoChanges(transaction, printJob.id, { photos, removedPhotoIds: [] }, []),
    );
  }
}
