import { parseApiBaseUrl } from '@/utils/apiBaseUrl';
import { createDesktopServices } from './services/createDesktopServices';
import { registerServiceWorker } from './startup/registerServiceWorker';
import { startApp } from './startup/startApp';

const NAMESPACE = 'nozzlebook';

const updateDownloaded = registerServiceWorker();

void startApp(NAMESPACE, () => {
  // Without this, the browser may evict the logbook when the disk runs low.
  void navigator.storage.persist();

  const apiBaseUrl = parseApiBaseUrl(process.env.API_BASE_URL);
  return {
    services: createDesktopServices({ namespace: NAMESPACE, apiBaseUrl, updateDownloaded }),
  };
});
