import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { BillingProduct } from '@/services/Billing';
import { useEntitlement } from './useEntitlement';

export type BillingAction = 'purchase' | 'restore';

export interface BillingNotice {
  message: string;
  isError: boolean;
}

const NOTICES = {
  purchase: {
    unlocked: 'Pro is unlocked. Thank you!',
    unchanged: 'Purchase cancelled. You haven’t been charged.',
    failed: 'The store couldn’t complete the purchase. Try again.',
  },
  restore: {
    unlocked: 'Pro is restored.',
    unchanged: 'This store account has no Pro purchase to restore.',
    failed: 'Couldn’t reach the store. Try again in a moment.',
  },
} as const;

interface ProPurchase {
  pendingAction: BillingAction | null;
  /** Never rejects. A cancel or a store error leaves the entitlement unchanged. */
  requestPro: (action: BillingAction) => Promise<BillingNotice & { isUnlocked: boolean }>;
}

/** The data is null in a build that cannot sell Pro. */
export function useProProduct(): UseQueryResult<BillingProduct | null> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['proProduct'], queryFn: () => billing.getProduct() });
}

export function useProPurchase(): ProPurchase {
  const { billing } = useServices();
  const { updateEntitlement } = useEntitlement();
  const haptics = useHaptics();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (action: BillingAction) => billing[action](),
  });

  const requestPro: ProPurchase['requestPro'] = async action => {
    const result = await mutateAsync(action).catch(() => null);
    if (!result?.isPro) {
      const isError = result === null;
      return {
        isUnlocked: false,
        isError,
        message: NOTICES[action][isError ? 'failed' : 'unchanged'],
      };
    }
    haptics.playFeedback('success');
    try {
      await updateEntitlement({ ...result, source: action === 'purchase' ? 'store' : 'restored' });
      return { isUnlocked: true, isError: false, message: NOTICES[action].unlocked };
    } catch {
      const message =
        'Pro is unlocked, but couldn’t be saved. If it is gone next time, use Restore purchase.';
      return { isUnlocked: true, isError: true, message };
    }
  };

  return { pendingAction: isPending ? variables : null, requestPro };
}
