import type { AsyncFlateStreamHandler, ZipInputFile } from 'fflate';
import { calculateCrc32 } from '@/utils/crc32';

/** An uncompressed entry of a `Zip`: fflate's `ZipPassThrough`, with the faster CRC-32. */
export class StoredZipEntry implements ZipInputFile {
  readonly compression = 0;
  size = 0;
  crc = 0;
  /** `Zip.add` sets this. */
  ondata?: AsyncFlateStreamHandler;

  constructor(readonly filename: string) {}

  push(chunk: Uint8Array, isFinal = false): void {
    this.size += chunk.length;
    this.crc = calculateCrc32(chunk, this.crc);
    this.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
  }
}
