import { screen } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import { getLimitUsage } from '@/database/limits';
import { loadEntitlementStore } from '@/store/entitlementStore';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

async function seedLogbook(database: Database) {
  await seedPrintJob(database, {
    printer: await seedPrinter(database),
    spool: await seedSpool(database),
  });
}

function renderSettings(options: { isPro?: boolean } = {}) {
  return renderApp({ route: ['Settings'], seed: seedLogbook, ...options });
}

async function deleteAllData() {
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
}

describe('Settings', () => {
  it('keeps the chosen appearance after a restart', async () => {
    const { restartApp } = await renderSettings();

    await pressRadio('Light');
    await restartApp(['Settings']);

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('records a restored purchase as restored', async () => {
    const { services } = await renderSettings();
    await services.billing.purchase();

    await pressButton(/^Restore purchase/);
    await screen.findByText('Pro is restored.');

    const store = await loadEntitlementStore(services.preferenceStorage);
    expect(store.getState().entitlement).toMatchObject({ isPro: true, source: 'restored' });
  });

  it('says when there is no purchase to restore', async () => {
    await renderSettings();

    await pressButton(/^Restore purchase/);

    expect(await screen.findByText(/no Pro purchase to restore/)).toBeOnTheScreen();
  });

  it('offers Pro when a free user turns on sync', async () => {
    await renderSettings();

    await pressButton(/^Sync/);

    expect(await screen.findByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('says what will be erased', async () => {
    await renderSettings();

    await pressButton(/^Delete all data/);

    expect(
      await screen.findByText(/1 print, 1 spool, 1 printer, 0 projects and 0 to-dos/),
    ).toBeOnTheScreen();
  });

  it('erases nothing when cancelled', async () => {
    const { database } = await renderSettings();

    await pressButton(/^Delete all data/);
    await pressButton('Cancel');

    expect(await getLimitUsage(database)).toMatchObject({ printJob: 1, spool: 1, printer: 1 });
  });

  it('erases the records', async () => {
    const { database } = await renderSettings();

    await deleteAllData();

    expect(await getLimitUsage(database)).toMatchObject({ printJob: 0, spool: 0, printer: 0 });
  });

  it('erases the photo files', async () => {
    const { services } = await renderSettings();
    await services.photoStorage.importImage('photo', { uri: 'file:///photo.jpg' });

    await deleteAllData();

    expect(await services.photoStorage.listPhotoIds()).toEqual([]);
  });

  it('signs out', async () => {
    const { database, services, restartApp } = await renderSettings({ isPro: true });
    await database.sql
      .updateTable('syncState')
      .set({ accountEmail: 'maker@example.com' })
      .execute();
    await services.secureStorage.setToken('token');
    await restartApp(['Settings']);

    await deleteAllData();

    expect(await services.secureStorage.getToken()).toBeNull();
  });

  it('keeps Pro', async () => {
    const { restartApp } = await renderSettings({ isPro: true });

    await deleteAllData();
    await restartApp(['Settings']);

    expect(screen.getByText('Nozzlebook Pro')).toBeOnTheScreen();
  });
});
