import '@fontsource-variable/inter';
import '../styles.css';
import type { AppProps } from '@/App';
import { acquireLogbookLock } from './acquireLogbookLock';
import { installFocusRestoration } from './installFocusRestoration';
import { installVisualTabOrder } from './installVisualTabOrder';
import { isStorageAvailable } from './isStorageAvailable';

/** Renders the app once this window has sole use of the logbook in `namespace`. */
export async function startApp(
  namespace: string,
  createAppProps: () => AppProps | Promise<AppProps>,
): Promise<void> {
  // The UI is a separate chunk, so that it loads while the database opens.
  const ui = import('./renderRoot');

  if (!(await isStorageAvailable())) {
    (await ui).renderNotice('storageUnavailable');
    return;
  }

  await acquireLogbookLock(namespace, async () => (await ui).renderNotice('openElsewhere'));
  const appProps = await createAppProps();
  installVisualTabOrder();
  installFocusRestoration();
  (await ui).renderApp(appProps);
}
