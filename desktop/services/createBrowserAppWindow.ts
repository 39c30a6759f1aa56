import type { AppWindow } from '@/services/AppWindow';

/** `updateDownloaded` resolves with the function that installs a new version. */
export function createBrowserAppWindow(updateDownloaded?: Promise<() => void>): AppWindow {
  return {
    subscribeToUpdate(listener) {
      let isSubscribed = true;
      void updateDownloaded?.then(installUpdate => {
        if (isSubscribed) {
          listener(installUpdate);
        }
      });
      return () => {
        isSubscribed = false;
      };
    },

    preventUnload() {
      const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
      window.addEventListener('beforeunload', requestConfirmation);
      return () => window.removeEventListener('beforeunload', requestConfirmation);
    },
  };
}
