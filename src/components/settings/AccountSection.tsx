import type { ReactNode } from 'react';

import { ListCard } from '@/components/common/ListCard';
import { Section } from '@/components/common/Section';
import { ProStatusCard } from '@/components/pro/ProStatusCard';
import { useIsPro } from '@/hooks/useEntitlement';
import { useProProduct } from '@/hooks/useProPurchase';

import { RestorePurchaseRow } from './RestorePurchaseRow';
import { SyncRow } from './SyncRow';

export function AccountSection(): ReactNode {
  const isPro = useIsPro();
  const hasStore = useProProduct().data !== null;

  return (
    <Section title="Pro and sync">
      <ProStatusCard />
      <ListCard>
        <SyncRow />
        {!isPro && hasStore && <RestorePurchaseRow />}
      </ListCard>
    </Section>
  );
}
