import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Session = Schemas['SessionResponse'];

export async function requestCode(client: ApiClient, body: Schemas['CodeRequest']): Promise<void> {
  await client.post('/auth/request', body);
}

export async function verifyCode(
  client: ApiClient,
  body: Schemas['VerificationRequest'],
): Promise<Session> {
  return (await client.post<Session>('/auth/verify', body)).data;
}

export async function revokeToken(client: ApiClient): Promise<void> {
  await client.post('/auth/sign-out');
}
