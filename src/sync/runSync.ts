import { ApiError } from '@/api/ApiError';
import { listPushableRecords } from '@/database/sync/outbox';
import { adoptDataset, getSyncState } from '@/database/sync/syncState';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncRun } from './SyncRun';
import { transferPhotoBatch } from './transferPhotos';

/**
 * Pushes, pulls and transfers one batch of photos. Returns true if another run is needed. A run
 * can fail or be killed at any point: the next one continues from what was committed.
 */
export async function runSync(run: SyncRun): Promise<boolean> {
  const { datasetId, cursor } = await getSyncState(run.database);
  try {
    await pushChanges(run, datasetId);
    await pullChanges(run, datasetId, cursor);
  } catch (error) {
    const currentDatasetId = error instanceof ApiError ? error.details.datasetId : null;
    if (!currentDatasetId || currentDatasetId === datasetId) {
      throw error;
    }
    await adoptDataset(run.database, currentDatasetId);
    return true;
  }
  // A pull can queue records too, when it finds that the server purged a live child.
  return (await transferPhotoBatch(run)) || (await listPushableRecords(run.database, 1)).length > 0;
}
