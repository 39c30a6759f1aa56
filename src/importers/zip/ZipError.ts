export type ZipErrorCode = 'notZip' | 'truncated' | 'corrupted' | 'unsupported' | 'tooLarge';

/** The message is technical. Callers choose the user's text by `code`. */
export class ZipError extends Error {
  constructor(
    readonly code: ZipErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ZipError';
  }
}
