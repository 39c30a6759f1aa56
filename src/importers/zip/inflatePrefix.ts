import { Inflate } from 'fflate';

/** DEFLATE expands at most 1032 times, so one step produces at most about 4 MB. */
const INPUT_STEP_BYTES = 4096;

/**
 * Inflates raw DEFLATE data and stops at `maxLength` bytes of output. Input that ends early gives a
 * shorter result. Returns null when the data is invalid.
 */
export function inflatePrefix(compressed: Uint8Array, maxLength: number): Uint8Array | null {
  const output = new Uint8Array(maxLength);
  let outputLength = 0;
  const inflater = new Inflate(chunk => {
    const keptBytes = chunk.subarray(0, maxLength - outputLength);
    output.set(keptBytes, outputLength);
    outputLength += keptBytes.length;
  });

  try {
    for (let offset = 0; offset < compressed.length; offset += INPUT_STEP_BYTES) {
      inflater.push(compressed.subarray(offset, offset + INPUT_STEP_BYTES));
      if (outputLength === maxLength) break;
    }
  } catch {
    return null;
  }
  return output.subarray(0, outputLength);
}
