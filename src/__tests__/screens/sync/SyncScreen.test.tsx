import { screen } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import { getLiveRecord } from '@/database/records/readRecords';
import { getSyncState } from '@/database/sync/syncState';
import type { RouteArguments } from '@/navigation/types';
import { InMemoryServer } from '../../../../dev/common/inMemoryServer/InMemoryServer';
import { seedProject } from '../../../../test/factories';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';
import { createServerServices, storeSession } from '../../../../test/sync/createServerServices';
import { createSyncedDevices } from '../../../../test/sync/createSyncedDevices';
import { TEST_EMAIL } from '../../../../test/sync/TestDevice';

interface DeviceOptions<Seeded> {
  route?: RouteArguments;
  windowWidth?: number;
  seed?: (database: Database) => Promise<Seeded>;
}

async function renderSignedInApp<Seeded>(
  server: InMemoryServer,
  { route = ['Sync'], windowWidth, seed }: DeviceOptions<Seeded> = {},
) {
  const services = createServerServices(server);
  return renderApp({
    services,
    route,
    windowWidth,
    isPro: true,
    seed: async database => {
      await storeSession(database, services);
      return (await seed?.(database)) as Seeded;
    },
  });
}

it('acceptance check 10: an edit in airplane mode is pending, then reaches the second device', async () => {
  const { server, printJob } = await createSyncedDevices();
  const route: RouteArguments = ['PrintDetail', { printJobId: printJob.id }];
  const { services } = await renderSignedInApp(server, { route, windowWidth: DESKTOP_WIDTH });
  await screen.findByRole('button', { name: 'Sync: Synced just now' });
  services.networkMonitor.setOnline(false);

  await pressButton('Edit');
  await enterText('Name', 'Spiral vase');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Spiral vase' });
  await pressButton('Sync: Offline');
  expect(await screen.findByText('1 change')).toBeOnTheScreen();

  services.networkMonitor.setOnline(true);
  await screen.findByText('Nothing');
  screen.unmount();
  await renderSignedInApp(server, { route });
  expect(await screen.findByRole('heading', { name: 'Spiral vase' })).toBeOnTheScreen();
});

it('asks to sign in again after a refused token, and keeps the logbook', async () => {
  const server = new InMemoryServer();
  server.isUnauthorized = true;

  const { database, seeded } = await renderSignedInApp(server, { seed: seedProject });

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(await getLiveRecord(database, 'project', seeded.id)).toEqual(seeded);
});

it('shows a refused token on Home', async () => {
  const server = new InMemoryServer();
  server.isUnauthorized = true;

  await renderSignedInApp(server, { route: ['Home'] });

  expect(await screen.findByRole('button', { name: /^Sign in again/ })).toBeOnTheScreen();
});

it('lists a rejected record with its reason until Retry succeeds', async () => {
  const { server, account } = await createSyncedDevices();
  account.dataset.rejectionCode = 'quota_exceeded';
  await renderSignedInApp(server, { seed: seedProject });
  await screen.findByText('Project · Spring market');
  expect(screen.getByText(/^Your cloud storage is full/)).toBeOnTheScreen();
  account.dataset.rejectionCode = null;

  await pressButton(/^Retry/);

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});

it('turns sync off after signing out', async () => {
  const { user } = await renderSignedInApp(new InMemoryServer());

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByText('Sync is off')).toBeOnTheScreen();
});

it('deletes the account after a confirmation', async () => {
  const server = new InMemoryServer();
  await renderSignedInApp(server);

  await pressButton('Delete account and cloud copy');
  await pressButton('Delete account');

  await screen.findByText('Sync is off');
  expect(server.accounts.findAccount(TEST_EMAIL)).toBeUndefined();
});

it('signs out on Delete all data and leaves the cloud copy', async () => {
  const { server, account } = await createSyncedDevices();
  const { services, database } = await renderSignedInApp(server, { route: ['Settings'] });
  await screen.findByText('Synced just now');

  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');

  await screen.findByText('All data deleted');
  expect(services.secureStorage.token).toBeNull();
  expect(await getSyncState(database)).toMatchObject({ datasetId: null, cursor: 0 });
  expect(account.dataset.listRecords()).toHaveLength(3);
});

it('offers Pro to a free user without a request', async () => {
  const server = new InMemoryServer();

  await renderApp({ services: createServerServices(server), route: ['Sync'], seed: seedProject });

  expect(await screen.findByText('Sync is part of Pro')).toBeOnTheScreen();
  expect(server.requestLog).toEqual([]);
});
