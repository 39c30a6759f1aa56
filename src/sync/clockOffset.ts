import { getSyncState } from '@/database/sync/syncState';
import type { SyncRun } from './SyncRun';

const OFFSET_TOLERANCE_MS = 250;

/** Sends a request, and stores the clock offset if the response proves the current one wrong. */
export async function requestWithClockCheck<Response extends { serverTime: string }>(
  { database, clock }: SyncRun,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const sentAtMs = clock.getTime();
  const response = await sendRequest();
  const uncertaintyMs = (clock.getTime() - sentAtMs) / 2;
  const offsetMs = Date.parse(response.serverTime) - (sentAtMs + uncertaintyMs);

  const { clockOffsetMs } = await getSyncState(database);
  if (Math.abs(offsetMs - clockOffsetMs) > uncertaintyMs + OFFSET_TOLERANCE_MS) {
    await database.setClockOffset(offsetMs);
  }
  return response;
}
