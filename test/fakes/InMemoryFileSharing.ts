import type { FileSharing, OutputFile, ShareResult } from '@/services/FileSharing';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Records what the app shares. */
export class InMemoryFileSharing implements FileSharing {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  result: ShareResult = 'shared';

  async createFile(fileName: string, mimeType: string): Promise<OutputFile> {
    let chunks: Uint8Array[] = [];
    return {
      append: async bytes => {
        chunks.push(bytes.slice());
      },
      share: async () => {
        const bytes = Uint8Array.from(chunks.flatMap(chunk => [...chunk]));
        this.sharedFiles.push({ fileName, mimeType, bytes });
        return this.result;
      },
      discard: async () => {
        chunks = [];
      },
    };
  }

  async shareText(text: string): Promise<ShareResult> {
    this.sharedTexts.push(text);
    return this.result;
  }
}
