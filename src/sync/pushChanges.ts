import { ApiError } from '@/api/ApiError';
import { MAX_PUSH_RECORD_COUNT, pushRecords, type PushResponse } from '@/api/sync';
import {
  acknowledgeWrites,
  getSyncCounts,
  listPushableRecords,
  markWriteFailed,
} from '@/database/sync/outbox';
import { setUploadState } from '@/database/sync/photoTransfers';
import { restampWrites } from '@/database/sync/restampWrites';
import type { SyncRecord } from '@/domain/records/syncRecord';
import { requestWithClockCheck } from './clockOffset';
import type { SyncRun } from './SyncRun';

/** In UTF-16 units of JSON. At three bytes a unit, a push stays under the server's 5 MiB. */
const MAX_PUSH_LENGTH = 1_500_000;

/** Pushes the outbox in batches until only failed records and photos awaiting upload remain. */
export async function pushChanges(run: SyncRun, datasetId: string | null): Promise<void> {
  const { database, client } = run;
  let records = await listPushableRecords(database, MAX_PUSH_RECORD_COUNT);
  while (records.length > 0) {
    if (records.length === MAX_PUSH_RECORD_COUNT) {
      run.onProgress('push', (await getSyncCounts(database)).pendingCount);
    }
    const batch = limitBatchLength(records);
    const response = await requestWithClockCheck(run, () => pushRecords(client, datasetId, batch));
    await storeResults(run, batch, response);
    records = await listPushableRecords(database, MAX_PUSH_RECORD_COUNT);
  }
}

/** Returns the leading records that fit `MAX_PUSH_LENGTH`, and always the first. */
function limitBatchLength(records: SyncRecord[]): SyncRecord[] {
  let length = 0;
  return records.filter((record, index) => {
    length += JSON.stringify(record).length;
    return index === 0 || length <= MAX_PUSH_LENGTH;
  });
}

async function storeResults(
  { database }: SyncRun,
  records: SyncRecord[],
  { results }: PushResponse,
): Promise<void> {
  const settled: SyncRecord[] = [];
  const futureDated: SyncRecord[] = [];
  for (const [index, record] of records.entries()) {
    const result = results[index];
    if (result?.id !== record.id) {
      throw new ApiError('unexpected_response', `results[${index}] is not for id ${record.id}.`);
    }
    if (result.isMediaMissing) {
      await setUploadState(database, record.id, 'local');
    }
    if (result.status !== 'rejected') {
      settled.push(record);
    } else if (result.code === 'future_timestamp') {
      futureDated.push(record);
    } else {
      await markWriteFailed(database, record, result.code ?? 'invalid_record');
    }
  }
  await acknowledgeWrites(database, settled);
  await restampWrites(database, futureDated);
}
