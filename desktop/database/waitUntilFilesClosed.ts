const TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 25;

/** TypeScript declares this method only in its `webworker` library, which conflicts with `dom`. */
type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{ close(): void }>;
};

async function openAndCloseFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle instanceof FileSystemDirectoryHandle) {
      await openAndCloseFiles(handle);
    } else {
      const accessHandle = await (handle as WorkerFileHandle).createSyncAccessHandle();
      accessHandle.close();
    }
  }
}

/**
 * Resolves once no other worker has a file under `directory` open. After a reload, the previous
 * page's worker keeps its files open for a moment longer than that page keeps its Web Lock.
 */
export async function waitUntilFilesClosed(directory: FileSystemDirectoryHandle): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await openAndCloseFiles(directory);
    } catch (error) {
      if (Date.now() >= deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}
