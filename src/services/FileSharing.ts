export type ShareResult = 'shared' | 'copied' | 'cancelled';

/** A temporary file that is written in chunks and then handed to the user. */
export interface OutputFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the system share sheet on a phone, and downloads the file on a desktop. */
  share(): Promise<ShareResult>;
  discard(): Promise<void>;
}

export interface FileSharing {
  createFile(fileName: string, mimeType: string): Promise<OutputFile>;
  /** Returns `copied` where there is no share sheet and `text` went to the clipboard. */
  shareText(text: string): Promise<ShareResult>;
}
