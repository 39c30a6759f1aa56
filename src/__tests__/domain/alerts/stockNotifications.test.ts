import { findStockAlerts } from '@/domain/alerts/stockAlerts';
import { planNotifications } from '@/domain/alerts/stockNotifications';
import { buildSpoolActivity, buildTodoDemand } from '../../../../test/alertFactories';

const LOW_SPOOL = buildSpoolActivity({ remainingG: 90 });

it('notifies of a low spool', () => {
  expect(planNotifications(findStockAlerts([LOW_SPOOL], []), []).notifications).toEqual([
    {
      id: 'low:spool',
      title: 'Forest Green is running low',
      body: '90 g left · Polymaker · PLA · #1',
      spoolId: 'spool',
    },
  ]);
});

it('notifies only of the forecast when the spool is also low', () => {
  const alerts = findStockAlerts([{ ...LOW_SPOOL, recentUsageG: 450 }], []);

  expect(planNotifications(alerts, []).notifications).toMatchObject([
    { title: 'Forest Green runs out in ~6 days' },
  ]);
});

it('notifies of a to-do that exceeds its spool', () => {
  const spools = [buildSpoolActivity({ remainingG: 200 })];
  const alerts = findStockAlerts(spools, [buildTodoDemand({ quantity: 4 })]);

  expect(planNotifications(alerts, []).notifications).toMatchObject([
    {
      title: 'Not enough Forest Green for Dice tower',
      body: 'Needs 240 g · 200 g left · Polymaker · PLA · #1',
    },
  ]);
});

it('does not notify when the spool has full spares', () => {
  const spools = [{ ...LOW_SPOOL, recentUsageG: 450, spareCount: 3 }];
  const alerts = findStockAlerts(spools, [buildTodoDemand({ quantity: 4 })]);

  expect(planNotifications(alerts, []).notifications).toEqual([]);
});

it('does not repeat a condition', () => {
  expect(planNotifications(findStockAlerts([LOW_SPOOL], []), ['low:spool']).notifications).toEqual(
    [],
  );
});

it('forgets a condition that has ended', () => {
  const alerts = findStockAlerts([buildSpoolActivity()], []);

  expect(planNotifications(alerts, ['low:spool']).conditionIds).toEqual([]);
});

describe('with many new conditions', () => {
  const alerts = findStockAlerts(
    ['a', 'b', 'c', 'd', 'e'].map(id => ({ ...LOW_SPOOL, id })),
    [],
  );

  it('sends three notifications', () => {
    expect(planNotifications(alerts, []).notifications).toHaveLength(3);
  });

  it('does not send the rest later', () => {
    const { conditionIds } = planNotifications(alerts, []);

    expect(planNotifications(alerts, conditionIds).notifications).toEqual([]);
  });
});
