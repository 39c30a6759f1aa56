import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

describe('UpdatePrompt', () => {
  it('installs the update when asked', async () => {
    const { services } = await renderApp();
    act(() => services.appWindow.offerUpdate());

    await pressButton('Update now');

    expect(services.appWindow.isUpdateInstalled).toBe(true);
  });

  it('waits until an open editor is closed', async () => {
    const { services } = await renderApp({ route: ['CostSettings'] });
    await screen.findByRole('button', { name: 'Save' });
    act(() => services.appWindow.offerUpdate());
    expect(screen.queryByText('A new version is ready')).toBeNull();

    await pressButton('Cancel');

    expect(await screen.findByText('A new version is ready')).toBeOnTheScreen();
  });
});
