import fc from 'fast-check';
import { gzipSync, strToU8 } from 'fflate';
import { calculateCrc32 } from '@/utils/crc32';

/** A gzip file ends with the CRC-32 and the length of its content. */
function calculateReferenceCrc32(bytes: Uint8Array) {
  return Buffer.from(gzipSync(bytes).slice(-8)).readUInt32LE();
}

it('returns the standard check value', () => {
  expect(calculateCrc32(strToU8('123456789'))).toBe(0xcbf43926);
});

it('continues from previousCrc at any offset', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), fc.nat(100), (bytes, offset) => {
      const previousCrc = calculateCrc32(bytes.subarray(0, offset));

      expect(calculateCrc32(bytes.subarray(offset), previousCrc)).toBe(
        calculateReferenceCrc32(bytes),
      );
    }),
  );
});
