import type { SlicedThumbnail } from '@/domain/slicer/slicedPlate';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Returns the largest PNG or JPEG among `images`, or null when there is no image at all. */
export function selectThumbnail(images: Uint8Array[]): SlicedThumbnail | null {
  if (images.length === 0) {
    return null;
  }
  const [largest] = images
    .filter(isPngOrJpeg)
    .sort((first, second) => second.length - first.length);
  return { bytes: largest ?? null };
}

function isPngOrJpeg(image: Uint8Array): boolean {
  return [PNG_SIGNATURE, JPEG_SIGNATURE].some(signature =>
    signature.every((byte, index) => image[index] === byte),
  );
}
