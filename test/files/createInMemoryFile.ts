import { strToU8 } from 'fflate';
import type { PickedFile } from '@/services/FilePicker';

export function createInMemoryFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
    release: async () => {},
  };
}
