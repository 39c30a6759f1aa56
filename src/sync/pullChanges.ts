import { pullRecords, type PullResponse } from '@/api/sync';
import { storePulledPage, type PulledPage } from '@/database/sync/pulledPages';
import { updateSyncState } from '@/database/sync/syncState';
import { parseSyncRecord } from '@/domain/records/syncRecord';
import { splitIntoChunks } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/progress';
import { requestWithClockCheck } from './clockOffset';
import type { SyncRun } from './SyncRun';

/** Validating this many records between yields keeps taps responsive without a JIT. */
const VALIDATION_CHUNK_SIZE = 200;

/** Pulls and stores the pages after `storedCursor`. A pull without changes commits nothing. */
export async function pullChanges(
  run: SyncRun,
  datasetId: string | null,
  storedCursor: number,
): Promise<void> {
  const { database, client, clock } = run;
  let cursor = storedCursor;
  let hasMore = true;
  while (hasMore) {
    const response = await requestWithClockCheck(run, () => pullRecords(client, datasetId, cursor));
    if (response.hasMore) {
      run.onProgress('pull', response.remainingCount + response.records.length);
    }
    if (response.records.length === 0) {
      break;
    }
    cursor = await storePulledPage(database, await validatePage(response));
    hasMore = response.hasMore || cursor < response.cursor;
  }
  await updateSyncState(database, { lastPulledAt: new Date(clock.getTime()).toISOString() });
}

async function validatePage({ records, cursor }: PullResponse): Promise<PulledPage> {
  const page: PulledPage = { records: [], unreadableRecords: [], cursor };
  for (const [index, chunk] of splitIntoChunks(records, VALIDATION_CHUNK_SIZE).entries()) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    for (const value of chunk) {
      const record = parseSyncRecord(value);
      if (record === null) {
        page.unreadableRecords.push(value);
      } else {
        page.records.push(record);
      }
    }
  }
  return page;
}
