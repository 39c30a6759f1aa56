import { act, screen } from '@testing-library/react-native';
import { seedPrinter } from '../../../test/factories';
import { DESKTOP_WIDTH, PHONE_WIDTH, renderApp, resizeWindow } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/screenActions';

function renderPrinterDetail(windowWidth: number) {
  return renderApp({
    windowWidth,
    seed: seedPrinter,
    route: printer => ['PrinterDetail', { printerId: printer.id }],
  });
}

describe('navigation', () => {
  it('hides a list under its detail on a phone', async () => {
    await renderPrinterDetail(PHONE_WIDTH);

    expect(screen.queryByRole('heading', { name: 'Printers' })).toBeNull();
  });

  it('shows the list beside the open detail once the window is wide', async () => {
    await renderPrinterDetail(PHONE_WIDTH);

    resizeWindow(DESKTOP_WIDTH);

    expect(await screen.findByRole('heading', { name: 'Printers' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Edit printer' })).toBeOnTheScreen();
  });

  it('clears the selection with the close shortcut', async () => {
    const { services } = await renderPrinterDetail(DESKTOP_WIDTH);

    act(() => services.keyboardShortcuts.pressShortcut('close'));

    expect(await screen.findByText('No printer selected')).toBeOnTheScreen();
  });

  it('keeps a draft when the window is resized', async () => {
    const { user } = await renderApp({ route: ['PrinterEditor'] });
    await user.type(await screen.findByLabelText('Name'), 'Voron');

    resizeWindow(DESKTOP_WIDTH);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Voron');
  });

  it('shows a section from the sidebar as a tab once the window is narrow', async () => {
    const { user } = await renderApp({ route: ['Statistics'], windowWidth: DESKTOP_WIDTH });
    await user.press(screen.getByRole('tab', { name: 'Spools' }));

    resizeWindow(PHONE_WIDTH);

    expect(await screen.findByRole('button', { name: 'Spools', selected: true })).toBeOnTheScreen();
  });

  it('keeps a draft over a section from the sidebar when the window narrows', async () => {
    const { user } = await renderApp({ route: ['Statistics'], windowWidth: DESKTOP_WIDTH });
    await user.press(screen.getByRole('tab', { name: 'Spools' }));
    await user.press((await screen.findAllByRole('button', { name: 'Add spool' }))[0]);
    await user.paste(await screen.findByLabelText('Brand'), 'Prusament');

    resizeWindow(PHONE_WIDTH);

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Prusament');
  });

  it('hides the sidebar under a dialog', async () => {
    await renderApp({ route: ['PrinterEditor'], windowWidth: DESKTOP_WIDTH });

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('returns a record added from a picker to the editor that asked for it', async () => {
    await renderApp({ route: ['PrintEditor'] });
    await pressButton(/^Printer: /);
    await pressButton(/^(Add|New) printer/);
    await enterText('Name', 'Voron');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Printer: Voron' })).toBeOnTheScreen();
  });

  it('leads back from a linked screen to its parent', async () => {
    await renderApp({ route: ['Statistics'] });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
  });
});
