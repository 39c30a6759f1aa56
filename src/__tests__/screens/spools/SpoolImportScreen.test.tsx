import { screen } from '@testing-library/react-native';
import { listAllSpools } from '@/database/spools/readSpools';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

const HEADER = 'Brand,Material,Colour,Weight (g),Remaining (g),Price\n';
const ROW = 'Sunlu,PLA,Black,1000,640,15\n';

async function openInventory(text) {
  const app = await renderApp({ route: ['SpoolImport'] });
  app.services.filePicker.file = createInMemoryFile('spools.csv', text);
  await pressButton('Choose a file');
  return app;
}

it('imports the previewed spools', async () => {
  const { database } = await openInventory(HEADER + ROW);

  await pressButton('Import 1 spool');

  await screen.findByText('1 spool added');
  expect(await listAllSpools(database)).toMatchObject([{ colorName: 'Black', remainingG: 640 }]);
});

it('previews a file that is dropped on the window', async () => {
  const { services } = await renderApp({ route: ['SpoolImport'] });
  await screen.findByText('or drop it here');

  services.fileDrop.dropFiles([
    { ...createInMemoryFile('spools.csv', HEADER + ROW), mimeType: 'text/csv' },
  ]);

  expect(await screen.findByText('Sunlu · PLA · #1')).toBeOnTheScreen();
});

it('gives the reason for refusing a file', async () => {
  await openInventory(HEADER);

  expect(await screen.findByText('This file has no spools in it.')).toBeOnTheScreen();
});

it('names a problem row and its cause', async () => {
  await openInventory(`${HEADER}${ROW}eSun,ABS,Red,1000,lots,15`);

  expect(await screen.findByText('Line 3 · eSun · ABS · Red')).toBeOnTheScreen();
  expect(screen.getByText('Remaining: “lots” isn’t a number.')).toBeOnTheScreen();
});

it('reads a field from the column that the user chooses', async () => {
  const { user } = await openInventory(
    'Brand,Material,Colour,Weight,Price,Now\nSunlu,PLA,Red,1000,15,420',
  );
  await pressButton(/Columns/);
  await pressButton('Remaining: No column');

  await user.press(await screen.findByText('Now'));

  expect(await screen.findByText('420 g')).toBeOnTheScreen();
});

it('warns that prices in another currency are not converted', async () => {
  await openInventory(`${HEADER}Sunlu,PLA,Black,1000,640,€15`);

  expect(await screen.findByText('This file has prices in €')).toBeOnTheScreen();
});

describe('an ambiguous date', () => {
  const TEXT = 'Brand,Material,Weight,Bought\nSunlu,PLA,1000,01/02/2024';

  it('disables Import', async () => {
    await openInventory(TEXT);

    expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('follows the answer', async () => {
    await openInventory(TEXT);

    await pressRadio('2 January 2024');

    expect(await screen.findByText(/2 Jan 2024/)).toBeOnTheScreen();
  });
});

it('has nothing to import the second time', async () => {
  await openInventory(HEADER + ROW);
  await pressButton('Import 1 spool');

  await pressButton('Import another file');

  expect(await screen.findByText('You have all of these already.')).toBeOnTheScreen();
});

describe('over the free cap', () => {
  it('imports the spools that fit', async () => {
    const { database } = await openInventory(HEADER + ROW.repeat(7));

    await pressButton('First 5 only');

    await screen.findByText(/2 spools didn’t fit the free logbook/);
    expect(await listAllSpools(database)).toHaveLength(5);
  });

  it('imports all of them after a purchase', async () => {
    await openInventory(HEADER + ROW.repeat(7));
    await pressButton('Import 7 spools');

    await pressButton(/Get Pro for/);

    expect(await screen.findByText('7 spools added')).toBeOnTheScreen();
  });
});
