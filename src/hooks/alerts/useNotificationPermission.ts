import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import { readPreference, writePreference } from '@/store/preferences';

const ANSWERED_KEY = 'notificationOfferAnswered';

interface NotificationPermission {
  isGranted: boolean;
  /** True until the user has answered the app's offer. Android cannot say whether it has asked. */
  canOffer: boolean;
  answerOffer: (isAccepted: boolean) => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions, notifications, preferenceStorage } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      isGranted: (await permissions.getStatus('notifications')) === 'granted',
      isAnswered: await readPreference(preferenceStorage, ANSWERED_KEY, z.boolean(), false),
    }),
  });

  async function answerOffer(isAccepted: boolean): Promise<void> {
    if (isAccepted) {
      await notifications.requestPermission();
    }
    await writePreference(preferenceStorage, ANSWERED_KEY, true);
    await refetch();
  }

  return {
    isGranted: data?.isGranted ?? false,
    canOffer: data !== undefined && !data.isGranted && !data.isAnswered,
    answerOffer,
  };
}
