import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { stat } from 'react-native-fs';
import type { FilePicker, PickedFile } from '@/services/FilePicker';
import { convertUriToPath, deletePath, readByteRange } from './fileSystem';

// A fixed name, because Android's file reader parses "#", "?" and "%" in a path as URI syntax.
const COPY_NAME = 'picked-file';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: neither platform has a registered type for G-code or 3MF.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Copies `uri` into the cache, since a document provider's stream may not be seekable. */
async function openLocalCopy(name: string, uri: string): Promise<PickedFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy "${name}" to the cache: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  const sizeBytes = (await stat(path)).size;
  return {
    name,
    sizeBytes,
    async readRange(offset, length) {
      const readLength = Math.min(length, sizeBytes - offset);
      return readLength > 0 ? readByteRange(path, offset, readLength) : new Uint8Array();
    },
    // keepLocalCopy creates a directory for each call.
    release: () => deletePath(path.slice(0, path.lastIndexOf('/'))),
  };
}

function createEmptyFile(name: string): PickedFile {
  return {
    name,
    sizeBytes: 0,
    readRange: () => Promise.resolve(new Uint8Array()),
    release: () => Promise.resolve(),
  };
}

export const nativeFilePicker: FilePicker = {
  async pickFile() {
    const document = await pickDocument();
    if (document === null) {
      return null;
    }
    const name = document.name ?? COPY_NAME;
    // Android reports the copy of an empty file as a failure.
    return document.size === 0 ? createEmptyFile(name) : openLocalCopy(name, document.uri);
  },
};
