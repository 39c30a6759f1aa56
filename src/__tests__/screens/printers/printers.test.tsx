import { screen, waitFor } from '@testing-library/react-native';
import { listPrinters } from '@/database/printers/readPrinters';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

async function seedPrinterWithJobs(database) {
  const [printer, spool] = [await seedPrinter(database), await seedSpool(database)];
  await seedPrintJob(database, { printer, spool, durationMin: 90 });
  await seedPrintJob(database, { printer, spool, durationMin: 60, outcome: 'failed' });
  return printer;
}

async function requestDelete(seed) {
  const app = await renderApp({ seed, route: ({ id }) => ['PrinterDetail', { printerId: id }] });
  await pressButton('More actions');
  await pressButton('Delete');
  return app;
}

it('acceptance check 1: a second printer opens the Upgrade sheet and is not created', async () => {
  const { user, database } = await renderApp({ route: ['PrinterList'] });
  await pressButton('Add printer');
  await user.type(await screen.findByLabelText('Name'), 'MK4S');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Log maintenance' });
  await pressButton('Back');

  await pressButton('Add printer');

  expect(await screen.findByText('Already have Pro? Sign in')).toBeOnTheScreen();
  expect(await listPrinters(database)).toHaveLength(1);
});

it('lists a printer with its job count, hours and success rate', async () => {
  await renderApp({ seed: seedPrinterWithJobs, route: ['PrinterList'] });

  expect(await screen.findByText('2 prints · 2.5 h · 50% success')).toBeOnTheScreen();
});

it('offers to archive a printer that has prints instead of deleting it', async () => {
  const { database } = await requestDelete(seedPrinterWithJobs);
  await screen.findByText('“MK4S” can’t be deleted');

  await pressButton('Archive');

  await waitFor(async () =>
    expect(await listPrinters(database)).toMatchObject([{ archived: true }]),
  );
});

it('deletes a printer that has no prints', async () => {
  const { database } = await requestDelete(seedPrinter);
  await screen.findByText('Delete “MK4S”?');

  await pressButton('Delete');

  await waitFor(async () => expect(await listPrinters(database)).toEqual([]));
});
