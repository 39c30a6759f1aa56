import { TextDecoder } from 'node:util';
import { decodeUtf8 } from '@/importers/decodeUtf8';

afterEach(() => {
  Object.assign(globalThis, { TextDecoder });
});

describe.each([
  ['with', TextDecoder],
  ['without', undefined],
])('%s TextDecoder', (_name, decoderClass) => {
  beforeEach(() => {
    Object.assign(globalThis, { TextDecoder: decoderClass });
  });

  it('decodes characters of one to four bytes', () => {
    expect(decodeUtf8(Buffer.from('aé€🧵'))).toBe('aé€🧵');
  });

  it('removes the byte order mark', () => {
    expect(decodeUtf8(Uint8Array.of(0xef, 0xbb, 0xbf, 0x61))).toBe('a');
  });

  it.each([
    ['a Latin-1 letter', [0x61, 0xe9, 0x61]],
    ['a truncated character', [0xe2, 0x82]],
    ['an encoded surrogate', [0xed, 0xa0, 0x80]],
  ])('returns null for %s', (_description, bytes) => {
    expect(decodeUtf8(Uint8Array.from(bytes))).toBeNull();
  });
});
