import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Linking } from 'react-native';
import { seedPrinter } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Returns false if the app left the press to Android, which then closes it. */
function pressBackButton() {
  const [, listener] = addBackListener.mock.lastCall;
  return listener();
}

function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
}

async function renderChangedEditor() {
  const { user } = await renderApp({ route: ['PrinterEditor'] });
  await user.paste(await screen.findByLabelText('Name'), 'Voron');
  return user;
}

describe('Android’s back button', () => {
  it('returns from a detail to its list', async () => {
    await renderApp({
      seed: seedPrinter,
      route: printer => ['PrinterDetail', { printerId: printer.id }],
    });

    pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Printers' })).toBeOnTheScreen();
  });

  it('returns from a tab to Home', async () => {
    await renderApp({ route: ['SpoolList'] });

    pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('leaves the app from Home', async () => {
    await renderApp();

    expect(pressBackButton()).toBe(false);
  });

  it('closes a changed editor after Discard', async () => {
    const user = await renderChangedEditor();

    pressBackButton();
    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('heading', { name: 'Printers' })).toBeOnTheScreen();
  });
});

describe('a link that arrives while an editor has changes', () => {
  it('opens after Discard', async () => {
    const user = await renderChangedEditor();

    openLink('nozzlebook://spools');
    await user.press(await screen.findByRole('button', { name: 'Discard' }));

    expect(await screen.findByRole('heading', { name: 'Spools' })).toBeOnTheScreen();
  });

  it('leaves the draft after Keep editing', async () => {
    const user = await renderChangedEditor();

    openLink('nozzlebook://spools');
    await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Voron');
  });
});

it('closes the keyboard when a screen opens over its input', async () => {
  const { user } = await renderApp({ route: ['More'] });
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await user.press(await screen.findByText('Statistics'));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
