import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';

describe('UpdatePrompt', () => {
  it('installs the update when asked', async () => {
    const { user, services } = await renderApp();
    act(() => services.appWindow.offerUpdate());

    await user.press(screen.getByRole('button', { name: 'Update now' }));

    expect(services.appWindow.isUpdateInstalled).toBe(true);
  });

  it('waits until an open editor is closed', async () => {
    const { user, services } = await renderApp({ route: ['CostSettings'] });
    await screen.findByRole('button', { name: 'Save' });
    act(() => services.appWindow.offerUpdate());
    expect(screen.queryByText('A new version is ready')).toBeNull();

    await user.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await screen.findByText('A new version is ready')).toBeOnTheScreen();
  });
});
