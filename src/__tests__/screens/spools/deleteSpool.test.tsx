import { screen, waitFor } from '@testing-library/react-native';
import { getSpool } from '@/database/spools/readSpools';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

async function requestDeleteOfUsedSpool() {
  const app = await renderApp({
    seed: async database => {
      const spool = await seedSpool(database);
      await seedPrintJob(database, { printer: await seedPrinter(database), spool });
      return spool;
    },
    route: spool => ['SpoolDetail', { spoolId: spool.id }],
  });
  await pressButton('More actions');
  await pressButton('Delete');
  return { ...app, readSpool: () => getSpool(app.database, app.seeded.id) };
}

it('archives a used spool when the user chooses Archive', async () => {
  const { readSpool } = await requestDeleteOfUsedSpool();
  await screen.findByText('Archive “Forest Green” instead?');

  await pressButton('Archive');

  await waitFor(async () => expect(await readSpool()).toMatchObject({ archived: true }));
});

it('deletes a used spool when the user chooses Delete anyway', async () => {
  const { readSpool } = await requestDeleteOfUsedSpool();

  await pressButton('Delete anyway');

  await waitFor(async () => expect(await readSpool()).toBeNull());
});

it('brings the spool and its stock back on Undo', async () => {
  const { readSpool } = await requestDeleteOfUsedSpool();
  await pressButton('Delete anyway');

  await pressButton('Undo');

  await waitFor(async () => expect(await readSpool()).toMatchObject({ remainingG: 950 }));
});
