import { toByteArray } from 'base64-js';

const BLOCK_MARKER = /^ ?(?:thumbnail(?:_[a-z]{3})?|png|jpg) (begin|end)/i;

/** Decodes the base64 image blocks in `comments`. A damaged block is skipped. */
export function extractImages(comments: string[]): Uint8Array[] {
  const images: Uint8Array[] = [];
  let beginIndex: number | null = null;
  comments.forEach((comment, index) => {
    const marker = BLOCK_MARKER.exec(comment)?.[1];
    if (marker === undefined) {
      return;
    }
    if (marker === 'end' && beginIndex !== null) {
      const lines = comments.slice(beginIndex + 1, index);
      const base64 = lines.map(line => line.trim()).join('');
      if (isBase64(base64)) {
        images.push(toByteArray(base64));
      }
    }
    beginIndex = marker === 'begin' ? index : null;
  });
  return images;
}

function isBase64(text: string): boolean {
  return text.length > 0 && text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text);
}
