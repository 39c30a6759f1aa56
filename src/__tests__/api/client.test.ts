import { AxiosError, type AxiosResponse } from 'axios';
import { createApiClient } from '@/api/client';
import { networkTransport } from '@/api/networkTransport';
import { pullRecords } from '@/api/sync';
import { calculateRetryDelay } from '@/sync/RunScheduler';

function pullWithResponse(status: number, headers: Record<string, string>, data: string) {
  const client = createApiClient({
    baseUrl: 'https://sync.invalid',
    transport: {
      ...networkTransport,
      httpAdapter: async config => {
        const response: AxiosResponse = { config, status, statusText: '', headers, data };
        return status === 200
          ? response
          : Promise.reject(new AxiosError('', '', config, null, response));
      },
    },
  });
  return pullRecords(client, null, 0).catch(error => error);
}

it.each([
  ['a Wi-Fi login page', 200],
  ['a proxy’s error page', 502],
])('treats %s as a transient failure', async (_description, status) => {
  const error = await pullWithResponse(status, { 'content-type': 'text/html' }, '<html></html>');

  expect([error.code, error.isTransient]).toEqual(['unexpected_response', true]);
});

it('waits for Retry-After when it is longer than the backoff', async () => {
  const error = await pullWithResponse(429, { 'retry-after': '90' }, '{"code":"rate_limited"}');

  expect(calculateRetryDelay(0, error)).toBe(90_000);
});
