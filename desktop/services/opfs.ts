/** Returns the directory `namespace/name` of the origin private file system, creating it. */
export async function getDirectory(
  namespace: string,
  name: string,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  const namespaceDirectory = await root.getDirectoryHandle(namespace, { create: true });
  return namespaceDirectory.getDirectoryHandle(name, { create: true });
}

export async function readFile(directory: FileSystemDirectoryHandle, name: string): Promise<File> {
  const handle = await directory.getFileHandle(name);
  return handle.getFile();
}

export async function writeFile(
  directory: FileSystemDirectoryHandle,
  name: string,
  content: Blob,
): Promise<void> {
  const handle = await directory.getFileHandle(name, { create: true });
  await content.stream().pipeTo(await handle.createWritable());
}

/** Ignores a `name` that has no file. */
export async function removeFile(
  directory: FileSystemDirectoryHandle,
  name: string,
): Promise<void> {
  try {
    await directory.removeEntry(name);
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
      throw error;
    }
  }
}

export async function listFileNames(directory: FileSystemDirectoryHandle): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory.keys()) {
    names.push(name);
  }
  return names;
}

/** Copies `bytes`, since `Blob` takes no view of a buffer that might be shared. */
export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}
