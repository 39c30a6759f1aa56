import type { FileSharing, OutputFile, ShareResult } from '@/services/FileSharing';
import { MS_PER_MINUTE } from '@/utils/units';
import { createBlob, getDirectory, listFileNames, removeFile } from './opfs';

/** A page cannot observe the end of a download, so its source file is kept for this long. */
const DOWNLOAD_RETENTION_MS = 10 * MS_PER_MINUTE;

async function getEmptyDirectory(namespace: string): Promise<FileSystemDirectoryHandle> {
  const directory = await getDirectory(namespace, 'downloads');
  const fileNames = await listFileNames(directory);
  await Promise.allSettled(fileNames.map(fileName => removeFile(directory, fileName)));
  return directory;
}

async function createOutputFile(
  directory: FileSystemDirectoryHandle,
  fileName: string,
  mimeType: string,
): Promise<OutputFile> {
  const handle = await directory.getFileHandle(crypto.randomUUID(), { create: true });
  const stream = await handle.createWritable();
  let isDownloading = false;

  return {
    append: bytes => stream.write(createBlob(bytes)),

    async share() {
      await stream.close();
      const href = URL.createObjectURL(new Blob([await handle.getFile()], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      isDownloading = true;
      setTimeout(() => {
        URL.revokeObjectURL(href);
        void removeFile(directory, handle.name);
      }, DOWNLOAD_RETENTION_MS);
      return 'shared';
    },

    async discard() {
      if (!isDownloading) {
        await stream.abort();
        await removeFile(directory, handle.name);
      }
    },
  };
}

async function shareText(text: string): Promise<ShareResult> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') {
      return 'cancelled';
    }
    throw error;
  }
}

/** Streams each download through a file on OPFS, so that its size does not affect memory. */
export function createBrowserFileSharing(namespace: string): FileSharing {
  const directory = getEmptyDirectory(namespace);
  return {
    createFile: async (fileName, mimeType) => createOutputFile(await directory, fileName, mimeType),
    shareText,
  };
}
