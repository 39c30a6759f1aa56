import { strFromU8 } from 'fflate';

/**
 * Returns the text of `bytes` without its byte order mark, or null if it is not valid UTF-8.
 * `decodeURIComponent` is the strict decoder that Hermes has; fflate's own accepts invalid bytes.
 */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return strFromU8(bytes, true)
      .replace(/[\x80-\xFF]+/g, sequence => decodeURIComponent(escape(sequence)))
      .replace(/^\uFEFF/, '');
  } catch {
    return null;
  }
}
