import type { ApiClient } from './client';
import type { Schemas } from './types';

export type AccountEntitlement = Schemas['EntitlementResponse'];

export async function claimPurchase(
  client: ApiClient,
  body: Schemas['ClaimRequest'],
): Promise<AccountEntitlement> {
  return (await client.post<AccountEntitlement>('/entitlement', body)).data;
}
