import type { ImageSize } from '@/services/PhotoStorage';

const JPEG_QUALITY = 0.8;
/** JPEG has no transparency. Black and white models both stay visible on this grey. */
const BACKGROUND_COLOR = '#6B7178';

export interface EncodedImage extends ImageSize {
  blob: Blob;
}

/** Returns `size` scaled down, never up, so that its longer edge is at most `longEdgePx`. */
export function fitLongEdge({ width, height }: ImageSize, longEdgePx: number): ImageSize {
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Decoding applies the EXIF orientation of `source`, and the canvas drops all of its metadata. */
export async function encodeJpeg(source: Blob, longEdgePx: number): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(source);
  try {
    const { width, height } = fitLongEdge(bitmap, longEdgePx);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`No 2D context for a canvas of ${width}x${height} px.`);
    }
    context.fillStyle = BACKGROUND_COLOR;
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { blob, width, height };
  } finally {
    bitmap.close();
  }
}
