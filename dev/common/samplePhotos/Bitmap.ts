import type { Rgb } from '@/utils/parseHexChannels';

const HEADER_SIZE = 54;
const INFO_HEADER_SIZE = 40;
const BYTES_PER_PIXEL = 3;

/** A BMP file, which all three platforms decode and which needs no encoder. */
export class Bitmap {
  readonly bytes: Uint8Array;
  private readonly pixels: Uint8ClampedArray;

  /** `width` must be a multiple of 4, so that rows need no padding. */
  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    const buffer = new ArrayBuffer(HEADER_SIZE + width * height * BYTES_PER_PIXEL);
    this.bytes = new Uint8Array(buffer);
    this.pixels = new Uint8ClampedArray(buffer, HEADER_SIZE);

    const header = new DataView(buffer);
    header.setUint16(0, 0x424d); // "BM"
    header.setUint32(2, buffer.byteLength, true);
    header.setUint32(10, HEADER_SIZE, true);
    header.setUint32(14, INFO_HEADER_SIZE, true);
    header.setInt32(18, width, true);
    header.setInt32(22, height, true);
    header.setUint16(26, 1, true); // colour planes
    header.setUint16(28, BYTES_PER_PIXEL * 8, true);
  }

  /** Writes `color * brightness + highlight`. `y` runs upwards. Clips to the bitmap. */
  setPixel(x: number, y: number, color: Rgb, brightness: number, highlight: number): void {
    if (x < 0 || x >= this.width || y < 0 || y >= this.height) {
      return;
    }
    const offset = (Math.floor(y) * this.width + Math.floor(x)) * BYTES_PER_PIXEL;
    this.pixels[offset] = color[2] * brightness + highlight;
    this.pixels[offset + 1] = color[1] * brightness + highlight;
    this.pixels[offset + 2] = color[0] * brightness + highlight;
  }
}
