import { pullRecords, type PullResponse } from '@/api/sync';
import { storePulledRecords } from '@/database/sync/pulledRecords';
import { updateSyncState } from '@/database/sync/syncState';
import { splitIntoChunks } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/progress';
import { requestWithClockCheck } from './clockOffset';
import type { SyncRun } from './SyncRun';

/** A screen's reads wait for the one connection, so a page is stored in several transactions. */
const RECORDS_PER_TRANSACTION = 250;

/** Pulls and stores the pages after `storedCursor`. A pull without changes commits nothing. */
export async function pullChanges(
  run: SyncRun,
  datasetId: string | null,
  storedCursor: number,
): Promise<void> {
  const { database, client, clock } = run;
  const pullPage = (cursor: number): Promise<PullResponse> =>
    pullRecords(client, datasetId, cursor);

  let page: PullResponse | null = await requestWithClockCheck(run, () => pullPage(storedCursor));
  while (page !== null) {
    if (page.hasMore) {
      run.onProgress('pull', page.remainingCount + page.records.length);
    }
    // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
    const nextPage: Promise<PullResponse> | null = page.hasMore ? pullPage(page.cursor) : null;
    nextPage?.catch(() => {});
    const cursor = await storePage(run, page);
    page = await (cursor === page.cursor ? nextPage : pullPage(cursor));
  }
  await updateSyncState(database, { lastPulledAt: new Date(clock.getTime()).toISOString() });
}

/** Returns the stored cursor. It moves with the last transaction, so a crash repeats the page. */
async function storePage({ database }: SyncRun, page: PullResponse): Promise<number> {
  const chunks = splitIntoChunks(page.records, RECORDS_PER_TRANSACTION);
  for (const [index, values] of chunks.entries()) {
    const cursor = index === chunks.length - 1 ? page.cursor : null;
    const part = { values, cursor, isWholePage: chunks.length === 1 };
    const { hasMissingChildren } = await storePulledRecords(database, part);
    if (hasMissingChildren) {
      return 0;
    }
    if (cursor === null) {
      await yieldToEventLoop();
    }
  }
  return page.cursor;
}
