import { registerSW } from 'virtual:pwa-register';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/utils/units';

const UPDATE_CHECK_INTERVAL_MS = MINUTES_PER_HOUR * MS_PER_MINUTE;

/** Resolves, if a new version is ever downloaded, with the function that installs it. */
export function registerServiceWorker(): Promise<() => void> {
  return new Promise(resolve => {
    const activateWaitingWorker = registerSW({
      onNeedRefresh: () => resolve(() => void activateWaitingWorker()),
      onRegisteredSW: (_scriptUrl, registration) => {
        // A check fails while offline; the next one repeats it.
        setInterval(() => registration?.update().catch(() => undefined), UPDATE_CHECK_INTERVAL_MS);
      },
    });
  });
}
