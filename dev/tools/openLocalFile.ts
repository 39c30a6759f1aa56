import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import type { PickedFile } from '@/services/FilePicker';

/** Opens `path` for ranged reads. `release` closes it. */
export async function openLocalFile(path: string): Promise<PickedFile> {
  const handle = await open(path);
  const { size } = await handle.stat();
  return {
    name: basename(path),
    sizeBytes: size,
    async readRange(offset, length) {
      const buffer = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const { bytesRead } = await handle.read(buffer, 0, buffer.length, offset);
      return buffer.subarray(0, bytesRead);
    },
    release: () => handle.close(),
  };
}
