/** A file that is read in ranges, so that its size does not affect memory. */
export interface ReadableFile {
  readonly name: string;
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  /** Deletes the temporary copy, if the platform made one. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
