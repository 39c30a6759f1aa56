import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { App } from '@/App';
import type { Database } from '@/database/Database';
import { formatPath, LINK_PREFIX } from '@/navigation/linking';
import type { RouteArguments } from '@/navigation/types';
import { saveEntitlement } from '@/store/entitlementStore';
import { createTestServices, type TestServices } from './createTestServices';
import { openTestDatabase } from './database/openTestDatabase';

configure({ asyncUtilTimeout: 15_000 });

// The app updates whenever SQLite answers, so tests wait with `findBy` queries instead of `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export const PHONE_WIDTH = 390;
export const DESKTOP_WIDTH = 1280;

interface RenderAppOptions<Seeded> {
  /** Fills the logbook before the app starts, without the free caps. */
  seed?: (database: Database) => Promise<Seeded>;
  /** The screen that the app starts at, opened as a deep link. */
  route?: RouteArguments | ((seeded: Seeded) => RouteArguments);
  isPro?: boolean;
  windowWidth?: number;
  services?: TestServices;
}

export function resizeWindow(width: number): void {
  const size = { width, height: 844, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

async function startApp(services: TestServices, route: RouteArguments): Promise<void> {
  const [name, params] = route;
  jest.mocked(Linking.getInitialURL).mockResolvedValue(LINK_PREFIX + formatPath(name, params));
  const app = <App services={services} />;
  render(app);
  await screen.findAllByRole('heading');
  // A render first runs the pending effects. Until they have run, navigation ignores a press.
  screen.rerender(app);
}

/** Renders the real app on real SQLite and a device of fakes, and waits for the first screen. */
export async function renderApp<Seeded = undefined>(options: RenderAppOptions<Seeded> = {}) {
  const {
    seed,
    route = ['Home'],
    isPro = false,
    windowWidth = PHONE_WIDTH,
    services = createTestServices(),
  } = options;
  const database = await openTestDatabase(services);
  const seeded = (await seed?.(database)) as Seeded;
  if (isPro) {
    await saveEntitlement(services.preferenceStorage, {
      isPro: true,
      source: 'store',
      purchasedAt: '2027-01-01T12:00:00.000Z',
      accountId: null,
      receipt: `dev-receipt:${createUuid()}`,
    });
  }
  resizeWindow(windowWidth);
  await startApp(services, typeof route === 'function' ? route(seeded) : route);

  return {
    user: userEvent.setup(),
    services,
    seeded,
    /** A second handle on the app's data, for assertions. The app is not told of its writes. */
    database,
    /** Closes the app and starts it again on the same device. */
    restartApp: async (startRoute: RouteArguments = ['Home']) => {
      screen.unmount();
      await startApp(services, startRoute);
    },
  };
}
