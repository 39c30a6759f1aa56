/** OPFS is missing in old browsers and over plain HTTP, and some private windows refuse it. */
export async function isStorageAvailable(): Promise<boolean> {
  try {
    await navigator.storage.getDirectory();
    return 'createWritable' in FileSystemFileHandle.prototype;
  } catch {
    return false;
  }
}
