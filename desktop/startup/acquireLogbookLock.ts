/** After a reload, the previous page can hold the lock for about this long. */
const CONTENTION_DELAY_MS = 500;

/**
 * Resolves once this window holds the lock of `namespace`, which it keeps until it closes.
 * Calls `onContention` if another window holds it.
 */
export function acquireLogbookLock(namespace: string, onContention: () => void): Promise<void> {
  const contentionTimer = setTimeout(onContention, CONTENTION_DELAY_MS);
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(namespace, () => {
        clearTimeout(contentionTimer);
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}
