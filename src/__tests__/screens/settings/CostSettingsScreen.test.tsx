import { screen } from '@testing-library/react-native';
import { getCostSettings } from '@/database/costSettings';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

function renderCostSettings() {
  return renderApp({ route: ['CostSettings'] });
}

describe('Cost settings', () => {
  it('saves a rate with the digits that were typed', async () => {
    const { database } = await renderCostSettings();

    await enterText(/^Electricity/, '0,2845');
    await pressButton('Save');
    await screen.findByText('Cost settings saved');

    expect(await getCostSettings(database)).toMatchObject({ kwhPrice: 0.2845, markupPct: 30 });
  });

  it('stores no defaults when nothing was changed', async () => {
    const { database } = await renderCostSettings();

    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Settings' });

    expect(await database.sql.selectFrom('costSettings').selectAll().execute()).toEqual([]);
  });

  it('prices an example print as the settings are typed', async () => {
    await renderCostSettings();

    await enterText(/^Labour/, '10');

    expect(await screen.findByText('sells for $33.15')).toBeOnTheScreen();
  });

  it('disables Save for a failure allowance above 100%', async () => {
    await renderCostSettings();

    await enterText(/^Failure allowance/, '101');

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
  });

  it('says that another currency converts nothing', async () => {
    const { user } = await renderCostSettings();

    await pressButton('Currency: US Dollar');
    await user.type(await screen.findByPlaceholderText('Search'), 'jpy');
    await user.press(await screen.findByText('Japanese Yen'));

    expect(await screen.findByText('A spool that cost $20.00 will show as ¥20.')).toBeOnTheScreen();
  });
});
