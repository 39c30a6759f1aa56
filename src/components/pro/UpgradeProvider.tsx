import { useMemo, useState, type ReactNode } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { UpgradeContext, type Upgrade } from '@/contexts/UpgradeContext';
import { getLimitUsage } from '@/database/limits';
import { exceedsFreeLimit, LimitError } from '@/domain/limits';
import { useAppStores } from '@/store/AppStores';
import { UpgradeSheet } from './UpgradeSheet';
import type { BlockedAddition } from './upgradeText';

interface UpgradeRequest {
  blockedAddition: BlockedAddition | null;
  resolve: (isPro: boolean) => void;
}

interface UpgradeProviderProps {
  children: ReactNode;
}

export function UpgradeProvider({ children }: UpgradeProviderProps): ReactNode {
  const database = useDatabase();
  const { entitlementStore } = useAppStores();
  const [request, setRequest] = useState<UpgradeRequest | null>(null);

  const upgrade = useMemo<Upgrade>(() => {
    function offerPro(blockedAddition: BlockedAddition | null): Promise<boolean> {
      return new Promise(resolve => {
        setRequest({ blockedAddition, resolve });
      });
    }

    return {
      showUpgrade: () => offerPro(null),

      async checkLimit(type) {
        if (entitlementStore.getState().entitlement.isPro) {
          return true;
        }
        // The write enforces the cap as well, so a failed count need not block the action.
        const usage = await getLimitUsage(database).catch(() => null);
        const isBlocked = usage !== null && exceedsFreeLimit(type, usage[type], 1);
        return isBlocked ? offerPro({ type, addCount: 1 }) : true;
      },

      async runWithinLimit(write) {
        try {
          return await write();
        } catch (error) {
          if (!(error instanceof LimitError)) {
            throw error;
          }
          return (await offerPro(error)) ? write() : null;
        }
      },
    };
  }, [database, entitlementStore]);

  function closeSheet(): void {
    setRequest(null);
    request?.resolve(entitlementStore.getState().entitlement.isPro);
  }

  return (
    <UpgradeContext value={upgrade}>
      {children}
      {request && <UpgradeSheet blockedAddition={request.blockedAddition} onClose={closeSheet} />}
    </UpgradeContext>
  );
}
