import { render, screen, userEvent } from '@testing-library/react-native';
import Bug from 'lucide-react-native/icons/bug';
import { App } from '@/App';
import { createTestServices } from '../../test/createTestServices';
import { renderApp } from '../../test/renderApp';

function BrokenScreen(): never {
  throw new Error('BrokenScreen always throws.');
}

describe('App', () => {
  it('starts at Home', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  });

  it('leads back from a screen that fails to render', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const extraScreen = { title: 'Broken', icon: Bug, component: BrokenScreen };
    render(<App services={createTestServices()} extraScreen={extraScreen} />);
    await screen.findByText('Add printer');
    await userEvent.press(screen.getByLabelText('More'));
    await userEvent.press(await screen.findByText('Broken'));
    await screen.findByText('Couldn’t show this screen');
    consoleError.mockRestore();

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('heading', { name: 'More' })).toBeOnTheScreen();
  });

  it('asks for an update when a newer release has migrated the logbook', async () => {
    const services = createTestServices();
    const connection = await services.sqlDriver.open();
    await connection.execute('pragma user_version = 999', []);

    render(<App services={services} />);

    expect(await screen.findByText('Update the app')).toBeOnTheScreen();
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
