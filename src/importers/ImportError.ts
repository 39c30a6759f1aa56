/** A file or a row that cannot be imported. The message names the cause, in the user's words. */
export class ImportError extends Error {
  override name = 'ImportError';
}

/** Returns the message of an `ImportError`, and `fallbackMessage` for any other error. */
export function describeImportError(error: unknown, fallbackMessage: string): string {
  return error instanceof ImportError ? error.message : fallbackMessage;
}
