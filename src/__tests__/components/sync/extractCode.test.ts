import { extractCode } from '@/components/sync/CodeInput';

it.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['1234567', '123456'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['abc', ''],
])('reads "%s" as "%s"', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
