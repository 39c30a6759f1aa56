import type { ApiClient } from './client';
import type { OutgoingRecord, Schemas } from './types';

export const SCHEMA_VERSION = 1;
export const MAX_PUSH_RECORD_COUNT = 500;

export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];

export async function pushRecords(
  client: ApiClient,
  datasetId: string | null,
  records: OutgoingRecord[],
): Promise<PushResponse> {
  const body: Schemas['PushRequest'] = { schemaVersion: SCHEMA_VERSION, datasetId, records };
  return (await client.post<PushResponse>('/sync/push', body)).data;
}

export async function pullRecords(
  client: ApiClient,
  datasetId: string | null,
  since: number,
): Promise<PullResponse> {
  const params = { schemaVersion: SCHEMA_VERSION, datasetId, since };
  return (await client.get<PullResponse>('/sync/pull', { params })).data;
}
