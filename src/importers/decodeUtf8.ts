import { strFromU8 } from 'fflate';

/** Browsers have this. The phone's type libraries do not declare it, and Hermes may lack it. */
declare const TextDecoder:
  | (new (encoding: string, options: { fatal: boolean }) => { decode(bytes: Uint8Array): string })
  | undefined;

/** Returns the text of `bytes` without its byte order mark, or null if it is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return typeof TextDecoder === 'undefined'
      ? decodeAsUriComponent(bytes)
      : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** `decodeURIComponent` throws for invalid bytes, which fflate's own decoder accepts. */
function decodeAsUriComponent(bytes: Uint8Array): string {
  return strFromU8(bytes, true)
    .replace(/[\x80-\xFF]+/g, sequence => decodeURIComponent(escape(sequence)))
    .replace(/^\uFEFF/, '');
}
