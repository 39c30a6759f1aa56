import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterPrint,
  getRemainingGrams,
  savePrint,
  seedEquipment,
  waitForPrintDetail,
} from '../../../../test/printScreens';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

function openEditor() {
  return renderApp({ seed: seedEquipment, route: ['PrintEditor'] });
}

it('names the field that keeps Save disabled', async () => {
  await openEditor();

  expect(await screen.findByText('Name: fill this in')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('shows an error beside a touched field', async () => {
  await openEditor();

  await enterText('Grams of Forest Green', '1,000');

  expect(await screen.findByRole('alert')).toHaveTextContent('Write 1000 or 1');
});

it('shows no error for leaving a blank field that was focused automatically', async () => {
  await renderApp({ seed: seedEquipment, route: ['PrintEditor'], windowWidth: DESKTOP_WIDTH });

  await enterText('Name', '');
  await enterText('Grams of Forest Green', '12abc');

  expect(await screen.findByText('Enter a number')).toBeOnTheScreen();
  expect(screen.queryByText('Fill this in')).not.toBeOnTheScreen();
});

it('saves once on a double tap', async () => {
  const { database, seeded } = await openEditor();
  await enterPrint({ grams: '50' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForPrintDetail();

  expect(await getRemainingGrams(database, seeded.spool.id)).toBe(950);
});

it('keeps the input for Retry after a failed save', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { services } = await openEditor();
  await enterPrint();
  services.sqlDriver.shouldFail = sql => sql.startsWith('insert');
  await pressButton('Save');
  await screen.findByText('Couldn’t save');
  services.sqlDriver.shouldFail = null;

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Vase' })).toBeOnTheScreen();
});

it('keeps the input when the user declines to discard it', async () => {
  await openEditor();
  await enterPrint();

  await pressButton('Cancel');
  await pressButton('Keep editing');
  await savePrint();

  expect(screen.getByRole('heading', { name: 'Vase' })).toBeOnTheScreen();
});

it('closes when the user discards the input', async () => {
  await openEditor();
  await enterPrint();

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(await screen.findByText('No prints yet')).toBeOnTheScreen();
});

it('closes without a question when nothing changed', async () => {
  await openEditor();
  await screen.findByLabelText('Grams of Forest Green');

  await pressButton('Cancel');

  expect(await screen.findByText('No prints yet')).toBeOnTheScreen();
});
