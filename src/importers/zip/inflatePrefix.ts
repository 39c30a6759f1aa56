import { Inflate } from 'fflate';
import { clamp } from '@/utils/clamp';

const MIN_STEP_BYTES = 256;
const MAX_STEP_BYTES = 8192;
const OUTPUT_BYTES_PER_STEP_BYTE = 64;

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

  // DEFLATE expands up to 1032 times, so the size of a step bounds the output past `maxLength`.
  const stepLength = clamp(
    Math.floor(maxLength / OUTPUT_BYTES_PER_STEP_BYTE),
    MIN_STEP_BYTES,
    MAX_STEP_BYTES,
  );
  try {
    for (let offset = 0; offset < compressed.length; offset += stepLength) {
      inflater.push(compressed.subarray(offset, offset + stepLength));
      if (outputLength === maxLength) {
        break;
      }
    }
  } catch {
    return null;
  }
  return output.subarray(0, outputLength);
}
