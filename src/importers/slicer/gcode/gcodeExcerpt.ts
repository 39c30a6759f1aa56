import { strFromU8 } from 'fflate';
import type { ReadableFile } from '@/services/FilePicker';
import { BYTES_PER_KILOBYTE } from '@/utils/units';

/** Slicers write thumbnails and settings at the start, and totals and settings at the end. */
export const HEAD_BYTES = 768 * BYTES_PER_KILOBYTE;
const TAIL_BYTES = 256 * BYTES_PER_KILOBYTE;

/** The start and the end of a G-code file, in whole lines. */
export interface GcodeExcerpt {
  head: string;
  /** Empty when `head` is the whole file. */
  tail: string;
  /** The non-empty comment lines of both, without their semicolon. */
  comments: string[];
}

export async function readGcodeExcerpt(file: ReadableFile): Promise<GcodeExcerpt> {
  if (file.sizeBytes <= HEAD_BYTES + TAIL_BYTES) {
    return createGcodeExcerpt(await file.readRange(0, file.sizeBytes));
  }
  return createGcodeExcerpt(
    await file.readRange(0, HEAD_BYTES),
    await file.readRange(file.sizeBytes - TAIL_BYTES, TAIL_BYTES),
  );
}

export function createGcodeExcerpt(
  headBytes: Uint8Array,
  tailBytes: Uint8Array = new Uint8Array(),
): GcodeExcerpt {
  const head = decodeWholeLines(headBytes).replace(/^\xEF\xBB\xBF/, '');
  const tail = decodeWholeLines(tailBytes).replace(/^.*/, '');
  const commentLines = `${head}\n${tail}`.match(/^[ \t]*;.+/gm) ?? [];
  return { head, tail, comments: commentLines.map(line => line.slice(line.indexOf(';') + 1)) };
}

/**
 * Drops an unterminated last line, whose number may have lost digits. Decodes as Latin-1, because
 * the values are ASCII and a range can split a UTF-8 sequence.
 */
function decodeWholeLines(bytes: Uint8Array): string {
  const text = strFromU8(bytes, true);
  return text.slice(0, Math.max(text.lastIndexOf('\n'), text.lastIndexOf('\r')) + 1);
}
