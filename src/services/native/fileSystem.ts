import { fromByteArray, toByteArray } from 'base64-js';
import { appendFile, exists, mkdir, read, readFile, unlink } from 'react-native-fs';
import { createId } from '@/utils/ids';

/** Byte and path helpers over react-native-fs, which passes file contents as base64. */

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

/** `length` must be above 0 and `offset` inside the file; the platforms disagree otherwise. */
export async function readByteRange(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  return toByteArray(await read(path, length, offset, 'base64'));
}

/** Creates the file at `path` if it is missing. */
export function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  return appendFile(path, fromByteArray(bytes), 'base64');
}

/** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Deletes what an earlier run left in `parentPath`, and returns a function that creates an empty
 * directory there and returns its path.
 */
export function createTemporaryDirectoryFactory(parentPath: string): () => Promise<string> {
  // A failed cleanup only wastes space, and the next launch repeats it.
  const cleanup = deletePath(parentPath).catch(() => undefined);
  return async () => {
    await cleanup;
    const directoryPath = `${parentPath}/${createId()}`;
    await mkdir(directoryPath);
    return directoryPath;
  };
}
