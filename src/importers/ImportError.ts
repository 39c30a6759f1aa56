/** A file or a row that cannot be imported. The message names the cause, in the user's words. */
export class ImportError extends Error {
  override name = 'ImportError';
}
