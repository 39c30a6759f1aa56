import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { Section } from '@/components/common/Section';
import { ProStatusCard } from '@/components/pro/ProStatusCard';
import { useProProduct } from '@/hooks/pro/useProPurchase';
import { RestorePurchaseRow } from './RestorePurchaseRow';
import { SyncRow } from './SyncRow';

export function ProSection(): ReactNode {
  const hasStore = useProProduct().data !== null;

  return (
    <Section title="Pro and sync">
      <ProStatusCard />
      <ListCard>
        <SyncRow />
        {hasStore && <RestorePurchaseRow />}
      </ListCard>
    </Section>
  );
}
