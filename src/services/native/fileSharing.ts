import { CachesDirectoryPath } from 'react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { FileSharing, OutputFile, ShareResult } from '@/services/FileSharing';
import {
  appendBytes,
  convertPathToUri,
  createTemporaryDirectoryFactory,
  deletePath,
} from './fileSystem';

// Android's FileProvider serves the cache directory but not the documents directory.
const EXPORTS_PATH = `${CachesDirectoryPath}/exports`;

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

function createOutputFile(directory: string, fileName: string, mimeType: string): OutputFile {
  const path = `${directory}/${fileName}`;
  let isShared = false;
  return {
    append: bytes => appendBytes(path, bytes),
    async share() {
      const result = await openShareSheet({ url: convertPathToUri(path), type: mimeType });
      isShared ||= result === 'shared';
      return result;
    },
    async discard() {
      // On Android the receiving app reads the file after `share` resolves, so a shared file
      // stays until the next launch.
      if (!isShared) {
        await deletePath(directory);
      }
    },
  };
}

export function createNativeFileSharing(): FileSharing {
  const createExportDirectory = createTemporaryDirectoryFactory(EXPORTS_PATH);
  return {
    async createFile(fileName, mimeType) {
      return createOutputFile(await createExportDirectory(), fileName, mimeType);
    },
    shareText: text => openShareSheet({ message: text }),
  };
}
