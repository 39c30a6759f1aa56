import { screen, waitFor } from '@testing-library/react-native';
import { getSpool } from '@/database/spools/readSpools';
import { seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

function renderSpoolDetail(fields) {
  return renderApp({
    seed: database => seedSpool(database, fields),
    route: spool => ['SpoolDetail', { spoolId: spool.id }],
  });
}

it('archives an empty spool in one tap', async () => {
  const { database, seeded } = await renderSpoolDetail({ initialWeightG: 0 });

  await pressButton('Archive');

  await waitFor(async () =>
    expect(await getSpool(database, seeded.id)).toMatchObject({ archived: true }),
  );
});

it('lists every colour of the spool', async () => {
  await renderSpoolDetail({ colorHex: '#DC2F35', extraColorHexes: ['#2F62E0'] });

  expect(await screen.findByText('#DC2F35, #2F62E0')).toBeOnTheScreen();
});
