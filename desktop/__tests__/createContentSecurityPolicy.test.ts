import { createContentSecurityPolicy } from '../vite/createContentSecurityPolicy';

it.each([
  [null, "connect-src 'self' blob:;"],
  ['https://sync.test/api', "connect-src 'self' blob: https://sync.test wss://sync.test;"],
  ['http://localhost:5050', "connect-src 'self' blob: http://localhost:5050 ws://localhost:5050;"],
])('limits requests for apiBaseUrl %s', (apiBaseUrl, expected) => {
  expect(createContentSecurityPolicy(apiBaseUrl)).toContain(expected);
});
