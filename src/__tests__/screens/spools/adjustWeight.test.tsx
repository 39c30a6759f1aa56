import { screen, waitFor } from '@testing-library/react-native';
import { getSpool } from '@/database/spools/readSpools';
import { seedPrinter, seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

async function openAdjustWeight(spoolFields = {}) {
  const app = await renderApp({
    seed: async database => {
      await seedPrinter(database);
      return seedSpool(database, spoolFields);
    },
    route: spool => ['SpoolDetail', { spoolId: spool.id }],
  });
  await pressButton('Adjust weight');
  await screen.findByLabelText('Empty spool');
  return app;
}

async function saveWeight(user, label, text) {
  await user.type(screen.getByLabelText(label), text);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Adjust weight' });
}

it('acceptance check 6: a spool adjusted to 140 g is in the Low tab and on Home', async () => {
  const { user } = await openAdjustWeight({ lowThresholdG: 150 });

  await saveWeight(user, 'Filament weight', '140');

  await pressButton('Back');
  await pressRadio('Low 1');
  expect(await screen.findByRole('button', { name: /Forest Green/ })).toHaveTextContent(/140 g/);
  await user.press(screen.getByLabelText('Home'));
  await screen.findByText('Running low');
  expect(await screen.findByRole('button', { name: /Forest Green/ })).toHaveTextContent(/140 g/);
});

it('shows the scale reading minus the tare before saving', async () => {
  const { user } = await openAdjustWeight({ tareWeightG: 216 });

  await user.type(screen.getByLabelText('Scale reading'), '616');

  expect(screen.getByText('400 g')).toBeOnTheScreen();
});

it('clears the error that the tare raised once the scale reading is typed', async () => {
  const { user } = await openAdjustWeight({ tareWeightG: null });
  await user.type(screen.getByLabelText('Empty spool'), '216');
  await screen.findByText('Fill this in');

  await user.type(screen.getByLabelText('Scale reading'), '616', { skipBlur: true });

  await waitFor(() => expect(screen.queryByText('Fill this in')).not.toBeOnTheScreen());
});

it('refuses a scale reading below the tare', async () => {
  const { user } = await openAdjustWeight({ tareWeightG: 216 });

  await user.type(screen.getByLabelText('Scale reading'), '200');

  expect(await screen.findByText('That is less than the empty spool')).toBeOnTheScreen();
});

it('remembers a new tare on the spool', async () => {
  const { user, database, seeded } = await openAdjustWeight();
  await user.type(screen.getByLabelText('Empty spool'), '216');

  await saveWeight(user, 'Scale reading', '616');

  expect(await getSpool(database, seeded.id)).toMatchObject({ tareWeightG: 216, remainingG: 400 });
});

it('lists the adjustment in the history', async () => {
  const { user } = await openAdjustWeight();

  await saveWeight(user, 'Filament weight', '984');

  expect(await screen.findByText('−16 g')).toBeOnTheScreen();
});

it('offers the empty-spool weight of another spool of the brand', async () => {
  await renderApp({
    seed: async database => {
      await seedSpool(database, { tareWeightG: 140 });
      return seedSpool(database);
    },
    route: spool => ['AdjustWeight', { spoolId: spool.id }],
  });

  await pressButton('140');

  expect(screen.getByLabelText('Empty spool')).toHaveDisplayValue('140');
});

it('ends the chart at "Now" when its history began today', async () => {
  const { user } = await openAdjustWeight();

  await saveWeight(user, 'Filament weight', '140');

  expect(await screen.findByText('Now')).toBeOnTheScreen();
});
