import { screen, waitFor } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import type { PermissionStatus } from '@/services/PermissionService';
import { createTestServices } from '../../../test/createTestServices';
import { seedPrinter, seedPrintJob, seedSpool, seedTodo } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

/** Leaves 250 g after 750 g of recent usage, which lasts 10 days. */
async function seedRunOut(database: Database) {
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  await seedPrintJob(database, { printer, spool, grams: 750 });
  return spool;
}

async function seedShortage(database: Database) {
  const spool = await seedSpool(database, { initialWeightG: 200 });
  await seedTodo(database, { spoolId: spool.id, quantity: 4, estimatedWeightG: 60 });
}

function createServices(notificationStatus: PermissionStatus) {
  const services = createTestServices();
  services.permissions.statuses.notifications = notificationStatus;
  return services;
}

function listTitles({ notifications }: ReturnType<typeof createTestServices>) {
  return notifications.shownNotifications.map(({ title }) => title);
}

describe('alerts on screen', () => {
  it.each(['Home', 'SpoolList'] as const)('shows the forecast on %s', async routeName => {
    await renderApp({ seed: seedRunOut, isPro: true, route: [routeName] });

    expect(await screen.findByText('Runs out in ~10 days')).toBeOnTheScreen();
  });

  it('shows a shortage on Home', async () => {
    await renderApp({ seed: seedShortage, isPro: true });

    expect(await screen.findByText('Not enough Forest Green for Dice tower')).toBeOnTheScreen();
  });

  it("shows a shortage on the to-do's row", async () => {
    await renderApp({ seed: seedShortage, isPro: true, route: ['TodoList'] });

    expect(await screen.findByText('40 g short')).toBeOnTheScreen();
  });

  it('shows no forecast without Pro', async () => {
    await renderApp({ seed: seedRunOut });
    await screen.findByText('Well stocked');

    expect(screen.queryByText(/Runs out/)).toBeNull();
  });
});

describe('notification permission', () => {
  it('is not requested before the user accepts the offer', async () => {
    const { services } = await renderApp({ seed: seedRunOut, isPro: true });
    await screen.findByRole('button', { name: 'Notify me' });

    expect(services.permissions.statuses.notifications).toBe('undetermined');
  });

  it('delivers the current alerts once granted', async () => {
    const { services } = await renderApp({ seed: seedRunOut, isPro: true });

    await pressButton('Notify me');

    await waitFor(() =>
      expect(listTitles(services)).toEqual(['Forest Green runs out in ~10 days']),
    );
  });

  it('leaves the alert on Home alone when denied', async () => {
    const { services } = await renderApp({ seed: seedRunOut, isPro: true });
    services.notifications.promptAnswer = 'denied';

    await pressButton('Notify me');
    await waitFor(() => expect(screen.queryByText('Notify me')).toBeNull());

    expect(screen.getByText('Runs out in ~10 days')).toBeOnTheScreen();
    expect(listTitles(services)).toEqual([]);
  });

  it('is not offered again after the user declines', async () => {
    const { restartApp } = await renderApp({ seed: seedRunOut, isPro: true });
    await pressButton('No thanks');

    await restartApp();
    await screen.findByText('Runs out in ~10 days');

    expect(screen.queryByText('Notify me')).toBeNull();
  });
});

describe('notifications', () => {
  it('sends only the new condition at the next launch', async () => {
    const services = createServices('granted');
    const { database, seeded, restartApp } = await renderApp({
      seed: seedRunOut,
      isPro: true,
      services,
    });
    await waitFor(() => expect(listTitles(services)).toHaveLength(1));
    await seedTodo(database, { spoolId: seeded.id, estimatedWeightG: 300 });

    await restartApp();

    await waitFor(() =>
      expect(listTitles(services)).toEqual([
        'Forest Green runs out in ~10 days',
        'Not enough Forest Green for Dice tower',
      ]),
    );
  });

  it('opens the spool when pressed', async () => {
    const { services, seeded } = await renderApp({ seed: seedRunOut, isPro: true });

    services.notifications.pressNotification(seeded.id);

    expect(await screen.findByRole('button', { name: 'Adjust weight' })).toBeOnTheScreen();
  });

  it('opens the spool of the notification that launched the app', async () => {
    const services = createTestServices();

    async function seedAndPress(database: Database) {
      const spool = await seedRunOut(database);
      services.notifications.subscribeToPress = listener => {
        listener(spool.id);
        return () => {};
      };
    }

    await renderApp({ seed: seedAndPress, isPro: true, services });

    expect(await screen.findByRole('button', { name: 'Adjust weight' })).toBeOnTheScreen();
  });
});
