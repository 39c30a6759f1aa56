import { screen } from '@testing-library/react-native';
import { seedLoggedPrint } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

it('loads the options on Retry after a failed read', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { services } = await renderApp({ seed: seedLoggedPrint, route: ['PrintList'] });
  await screen.findByText('Success');
  services.sqlDriver.shouldFail = sql => sql.startsWith('select');
  await pressButton('Spool');
  await screen.findByText('Couldn’t load this');
  services.sqlDriver.shouldFail = () => false;

  await pressButton('Retry');

  expect(await screen.findByText('Forest Green')).toBeOnTheScreen();
});
