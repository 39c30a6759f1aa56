import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { StatusPill } from '@/components/common/StatusPill';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { SPACING } from '@/theme';
import { formatFullDate } from '@/utils/formatDate';
import { LimitUsageList } from './LimitUsageList';

export function ProStatusCard(): ReactNode {
  const { isPro, purchasedAt } = useEntitlement().entitlement;
  const { showUpgrade } = useUpgrade();

  if (isPro) {
    return (
      <Card>
        <ListRow
          leading={<IconBadge icon={BadgeCheck} />}
          title="Nozzlebook Pro"
          subtitle={
            purchasedAt === null ? 'Yours for good' : `Yours since ${formatFullDate(purchasedAt)}`
          }
          trailing={<StatusPill label="Active" tone="success" />}
          style={styles.row}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconBadge icon={Sparkles} />}
        title="Free logbook"
        subtitle="Pro lifts the limits and adds sync"
        style={styles.row}
      />
      <LimitUsageList />
      <Button label="Upgrade to Pro" onPress={() => void showUpgrade()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
