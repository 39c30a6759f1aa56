import { describeSpool } from '@/domain/spools/spoolLabel';
import type { StockNotification } from '@/services/Notifications';
import { formatCount, formatGrams } from '@/utils/formatNumber';
import type { SpoolActivity, StockAlerts } from './stockAlerts';

/** Turning on Pro or restoring a backup can start many conditions at once. */
const MAX_NOTIFICATION_COUNT = 3;

export interface NotificationPlan {
  notifications: StockNotification[];
  /** Every condition that holds now. Pass it as `notifiedIds` next time. */
  conditionIds: string[];
}

export function formatApproximateDays(dayCount: number): string {
  return `~${formatCount(dayCount, 'day')}`;
}

function describeStock(spool: SpoolActivity): string {
  return `${formatGrams(spool.remainingG)} left · ${describeSpool(spool)}`;
}

/** Returns a notification for each condition whose spool has no full spare, most urgent first. */
function listConditions({ runOuts, shortages, lowSpools }: StockAlerts): StockNotification[] {
  const conditions = [
    ...shortages.map(({ todo, spool, requiredG }) => ({
      id: `shortage:${todo.id}:${spool.id}`,
      title: `Not enough ${spool.colorName} for ${todo.title}`,
      body: `Needs ${formatGrams(requiredG)} · ${describeStock(spool)}`,
      spool,
    })),
    ...runOuts.map(({ spool, dayCount }) => ({
      id: `runOut:${spool.id}`,
      title: `${spool.colorName} runs out in ${formatApproximateDays(dayCount)}`,
      body: describeStock(spool),
      spool,
    })),
    ...lowSpools.map(spool => ({
      id: `low:${spool.id}`,
      title: `${spool.colorName} is running low`,
      body: describeStock(spool),
      spool,
    })),
  ];
  return conditions.flatMap(({ spool, ...text }) =>
    spool.spareCount === 0 ? { ...text, spoolId: spool.id } : [],
  );
}

/** A condition notifies when it starts, and again only if it has ended in between. */
export function planNotifications(
  alerts: StockAlerts,
  notifiedIds: readonly string[],
): NotificationPlan {
  const conditions = listConditions(alerts);
  // A spool's forecast already says that it is low.
  const skippedIds = new Set([
    ...notifiedIds,
    ...alerts.runOuts.map(({ spool }) => `low:${spool.id}`),
  ]);
  return {
    notifications: conditions
      .filter(({ id }) => !skippedIds.has(id))
      .slice(0, MAX_NOTIFICATION_COUNT),
    conditionIds: conditions.map(({ id }) => id),
  };
}
