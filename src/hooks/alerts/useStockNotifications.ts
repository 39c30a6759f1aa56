import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import type { StockAlerts } from '@/domain/alerts/stockAlerts';
import { planNotifications } from '@/domain/alerts/stockNotifications';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AppServices } from '@/services/AppServices';
import { readPreference, writePreference } from '@/store/preferences';
import { useNotificationPermission } from './useNotificationPermission';
import { useStockAlerts } from './useStockAlerts';

const NOTIFIED_KEY = 'notifiedStockConditions';

async function deliverNotifications(
  { permissions, notifications, preferenceStorage }: AppServices,
  alerts: StockAlerts,
): Promise<void> {
  // The user can change this in system settings at any time.
  if ((await permissions.getStatus('notifications')) !== 'granted') {
    return;
  }
  const notifiedIds = await readPreference(
    preferenceStorage,
    NOTIFIED_KEY,
    z.array(z.string()),
    [],
  );
  const plan = planNotifications(alerts, notifiedIds);
  for (const notification of plan.notifications) {
    await notifications.showNotification(notification);
  }
  await writePreference(preferenceStorage, NOTIFIED_KEY, plan.conditionIds);
}

/** Notifies of new stock alerts, and opens the spool of a pressed notification. Mount it once. */
export function useStockNotifications(): void {
  const services = useServices();
  const { navigate } = useAppNavigation();
  const alerts = useStockAlerts();
  const { isGranted } = useNotificationPermission();
  const lastDelivery = useRef(Promise.resolve());

  // Also runs when `isGranted` changes, so that accepting the offer delivers the current alerts.
  useEffect(() => {
    if (alerts !== undefined) {
      // In sequence, because overlapping deliveries would each notify of the same condition.
      lastDelivery.current = lastDelivery.current
        .then(() => deliverNotifications(services, alerts))
        .catch((error: unknown) => console.warn('Stock notifications failed.', error));
    }
  }, [services, alerts, isGranted]);

  useEffect(
    () => services.notifications.subscribeToPress(spoolId => navigate('SpoolDetail', { spoolId })),
    [services, navigate],
  );
}
