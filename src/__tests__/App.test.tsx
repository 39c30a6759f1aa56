import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';

describe('App', () => {
  it('starts at Home', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('opens the logbook on Retry after the database failed to open', async () => {
    const services = createTestServices();
    services.sqlDriver.shouldFail = () => true;
    render(<App services={services} />);
    await screen.findByText('Couldn’t open your logbook');

    services.sqlDriver.shouldFail = null;
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });
});
