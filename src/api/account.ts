import type { ApiClient } from './client';

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/account');
}
