import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Sheet } from '@/components/common/Sheet';
import { LimitUsageList } from './LimitUsageList';
import { ProBenefitList } from './ProBenefitList';
import { PurchaseActions } from './PurchaseActions';
import { describeBlockedAddition, type BlockedAddition } from './upgradeText';

interface UpgradeSheetProps {
  /** The action that a cap blocked, or null if the user asked to upgrade. */
  blockedAddition: BlockedAddition | null;
  onClose: () => void;
}

export function UpgradeSheet({ blockedAddition, onClose }: UpgradeSheetProps): ReactNode {
  const reason = blockedAddition
    ? describeBlockedAddition(blockedAddition)
    : 'Room for everything you print, on every device.';

  return (
    <Sheet
      isOpen
      title="Upgrade to Pro"
      onClose={onClose}
      footer={<PurchaseActions onClose={onClose} />}
    >
      <AppText color="textSecondary">{`${reason} Pro is one payment, with no subscription.`}</AppText>
      <LimitUsageList blockedType={blockedAddition?.type} />
      <ProBenefitList />
    </Sheet>
  );
}
