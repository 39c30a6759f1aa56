import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusPill } from '@/components/common/StatusPill';
import { useShortageAlert } from '@/hooks/alerts/useStockAlerts';
import { SPACING } from '@/theme';
import { formatWeight } from '@/utils/formatNumber';

interface ShortagePillProps {
  todoId: string;
}

/** Shows nothing unless the to-do needs more than its spool holds, and nothing without Pro. */
export function ShortagePill({ todoId }: ShortagePillProps): ReactNode {
  const alert = useShortageAlert(todoId);
  return (
    alert && (
      <View style={styles.line}>
        <StatusPill
          tone="warning"
          icon={TriangleAlert}
          label={`${formatWeight(alert.shortfallG)} short`}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', marginTop: SPACING.xs } });
