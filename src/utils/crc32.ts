const POLYNOMIAL = 0xedb88320;
const BYTE_VALUE_COUNT = 256;
const BYTES_PER_WORD = Int32Array.BYTES_PER_ELEMENT;

type LookupTables = [Int32Array, Int32Array, Int32Array, Int32Array];

let lookupTables: LookupTables | undefined;

/** Returns the remainder of each byte value after `bitCount` shifts. */
function buildLookupTable(bitCount: number): Int32Array {
  return Int32Array.from({ length: BYTE_VALUE_COUNT }, (_, byte) => {
    let remainder = byte;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? POLYNOMIAL : 0);
    }
    return remainder;
  });
}

/**
 * Returns the CRC-32 of `bytes`, continuing from the `previousCrc` of the bytes before them. It
 * takes four bytes a step (slicing-by-4), since fflate's bytewise loop takes seconds without a JIT.
 */
export function calculateCrc32(bytes: Uint8Array, previousCrc = 0): number {
  lookupTables ??= [8, 16, 24, 32].map(buildLookupTable) as LookupTables;
  const [table8, table16, table24, table32] = lookupTables;
  const wordCount = Math.floor(bytes.length / BYTES_PER_WORD);
  // An Int32Array needs an aligned offset, which a copy has. Every target is little-endian.
  const aligned = bytes.byteOffset % BYTES_PER_WORD === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);

  let crc = ~previousCrc;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index] ?? 0;
    crc =
      (table32[crc & 0xff] ?? 0) ^
      (table24[(crc >>> 8) & 0xff] ?? 0) ^
      (table16[(crc >>> 16) & 0xff] ?? 0) ^
      (table8[crc >>> 24] ?? 0);
  }
  for (const byte of bytes.subarray(wordCount * BYTES_PER_WORD)) {
    crc = (table8[(crc ^ byte) & 0xff] ?? 0) ^ (crc >>> 8);
  }
  return ~crc >>> 0;
}
