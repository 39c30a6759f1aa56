import { screen } from '@testing-library/react-native';
import { updateRecord } from '@/database/records/writeRecords';
import { getSpool, listAllSpools } from '@/database/spools/readSpools';
import { seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressRadio } from '../../../../test/screenActions';

async function fillBlackPetg(user) {
  await user.type(await screen.findByLabelText('Brand'), 'Sunlu');
  await pressRadio('PETG');
  await pressRadio('Black');
  await user.type(screen.getByLabelText('Spool price'), '24,99');
}

async function saveAndWaitForDetail() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Adjust weight' });
}

it('saves a full spool with the palette colour and a decimal comma price', async () => {
  const { user, database } = await renderApp({ route: ['SpoolEditor'] });
  await fillBlackPetg(user);

  await saveAndWaitForDetail();

  expect(await listAllSpools(database)).toMatchObject([
    { colorName: 'Black', colorHex: '#111111', material: 'PETG', price: 24.99, remainingG: 1000 },
  ]);
});

it('numbers a quantity of spools upwards from the highest number', async () => {
  const { user } = await renderApp({
    isPro: true,
    seed: database => seedSpool(database, { spoolNumber: 40 }),
    route: ['SpoolEditor'],
  });
  await fillBlackPetg(user);
  await enterText('Quantity', '10');

  await pressButton('Save');

  expect(await screen.findByText('Added 10 spools, #41 to #50')).toBeOnTheScreen();
});

it('creates no spool when the quantity exceeds the free cap', async () => {
  const { user, database } = await renderApp({ route: ['SpoolEditor'] });
  await fillBlackPetg(user);
  await enterText('Quantity', '10');

  await pressButton('Save');

  await screen.findByText('Already have Pro? Sign in');
  expect(await listAllSpools(database)).toEqual([]);
});

it('saves a second colour on the same spool', async () => {
  const { user, database } = await renderApp({ route: ['SpoolEditor'] });
  await fillBlackPetg(user);
  await pressButton('Add colour');
  await pressRadio('Blue');

  await saveAndWaitForDetail();

  expect(await listAllSpools(database)).toMatchObject([
    { colorHex: '#111111', extraColorHexes: ['#2F62E0'] },
  ]);
});

it('suggests a variant that another spool has', async () => {
  const { user } = await renderApp({
    seed: database => seedSpool(database, { materialVariant: 'PETG-CF' }),
    route: ['SpoolEditor'],
  });

  await user.type(await screen.findByLabelText('Variant'), 'pe');

  expect(screen.getByRole('button', { name: /PETG-CF/ })).toBeOnTheScreen();
});

it('offers only the variants of the chosen material before any typing', async () => {
  await renderApp({
    seed: async database => {
      await seedSpool(database, { material: 'TPU', materialVariant: 'TPU 95A' });
      await seedSpool(database, { materialVariant: 'PLA+' });
    },
    route: ['SpoolEditor'],
  });

  await screen.findByRole('button', { name: 'PLA+' });

  expect(screen.queryByRole('button', { name: 'TPU 95A' })).not.toBeOnTheScreen();
});

it('points out a variant of another material', async () => {
  await renderApp({ route: ['SpoolEditor'] });

  await enterText('Variant', 'PETG-CF');

  expect(await screen.findByText('This looks like PETG, but PLA is chosen.')).toBeOnTheScreen();
});

it.each([
  { label: 'Colour hex', text: '#12', message: 'Use the form #RRGGBB' },
  { label: 'Net weight', text: '0', message: 'Enter 0.1 to 25000 g' },
  { label: 'Net weight', text: '1,000', message: 'Write 1000 or 1' },
  { label: 'Spool price', text: '12abc', message: 'Enter a number' },
])('shows an inline error for $label "$text"', async ({ label, text, message }) => {
  await renderApp({ route: ['SpoolEditor'] });

  await enterText(label, text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('duplicates a used spool as a full one with the next number', async () => {
  const { database } = await renderApp({
    seed: database => seedSpool(database, { initialWeightG: 90 }),
    route: spool => ['SpoolEditor', { duplicateOfId: spool.id }],
  });
  await screen.findByLabelText('Brand');

  await saveAndWaitForDetail();

  expect(await listAllSpools(database)).toMatchObject([
    { spoolNumber: 1, remainingG: 90 },
    { spoolNumber: 2, remainingG: 1000, colorName: 'Forest Green' },
  ]);
});

it('keeps a field that changed elsewhere while the editor was open', async () => {
  const { database, seeded } = await renderApp({
    seed: seedSpool,
    route: spool => ['SpoolEditor', { spoolId: spool.id }],
  });
  await enterText('Brand', 'Elegoo');
  await updateRecord(database, 'spool', seeded.id, { location: 'Shelf' });

  await saveAndWaitForDetail();

  expect(await getSpool(database, seeded.id)).toMatchObject({ brand: 'Elegoo', location: 'Shelf' });
});

it('keeps the input and offers Retry when the write fails', async () => {
  const { user, services } = await renderApp({ route: ['SpoolEditor'] });
  await fillBlackPetg(user);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  services.sqlDriver.shouldFail = sql => sql.startsWith('insert');

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Sunlu');
});

describe('a number that another spool has', () => {
  async function saveWithNumber(spoolNumber, quantity) {
    const app = await renderApp({
      seed: database => seedSpool(database, { spoolNumber: 7 }),
      route: ['SpoolEditor'],
    });
    await fillBlackPetg(app.user);
    await enterText('Spool number', spoolNumber);
    await enterText('Quantity', quantity);
    await pressButton('Save');
    return app;
  }

  it.each([
    { choice: 'Use #8', expectedNumbers: [7, 8] },
    { choice: 'Use it twice', expectedNumbers: [7, 7] },
  ])('gives $expectedNumbers after "$choice"', async ({ choice, expectedNumbers }) => {
    const { user, database } = await saveWithNumber('7', '1');

    await user.press(await screen.findByRole('button', { name: choice }));
    await screen.findByRole('button', { name: 'Adjust weight' });

    const spools = await listAllSpools(database);
    expect(spools.map(spool => spool.spoolNumber)).toEqual(expectedNumbers);
  });

  it('is found inside the range of a quantity', async () => {
    await saveWithNumber('6', '3');

    expect(await screen.findByText('#7 is taken')).toBeOnTheScreen();
  });
});
