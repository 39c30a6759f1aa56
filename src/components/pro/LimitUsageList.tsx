import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RECORD_TYPE_LABELS } from '@/components/common/recordTypeLabels';
import { FREE_LIMITS, type LimitedType } from '@/domain/limits';
import { useLimitUsage } from '@/hooks/pro/useLimitUsage';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { MISSING_VALUE } from '@/utils/formatNumber';

const LIMITED_TYPES = ['printJob', 'spool', 'printer', 'project', 'todo'] as const;
const COLUMN_WIDTH = 64;

interface LimitUsageListProps {
  blockedType?: LimitedType;
}

export function LimitUsageList({ blockedType }: LimitUsageListProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { data: usage } = useLimitUsage();
  const columnStyle = { minWidth: COLUMN_WIDTH * Math.min(fontScale, 1.6) };

  function renderUsage(type: LimitedType): ReactNode {
    const ratio = (usage?.[type] ?? 0) / FREE_LIMITS[type];
    const usageText = `${usage?.[type] ?? MISSING_VALUE} of ${FREE_LIMITS[type]}`;
    const isBlocked = type === blockedType;

    return (
      <View
        key={type}
        accessible
        role="group"
        aria-label={`${RECORD_TYPE_LABELS[type]}: ${usageText}`}
        style={styles.row}
      >
        <AppText
          variant={isBlocked ? 'captionStrong' : 'caption'}
          color={isBlocked ? 'text' : 'textSecondary'}
          style={columnStyle}
        >
          {RECORD_TYPE_LABELS[type]}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar ratio={ratio} tone={ratio >= 1 ? 'warning' : 'accent'} />
        </View>
        <AppText
          variant="captionStrong"
          color={isBlocked ? 'warning' : 'text'}
          align="right"
          isTabular
          style={columnStyle}
        >
          {usageText}
        </AppText>
      </View>
    );
  }

  return <View style={styles.list}>{LIMITED_TYPES.map(renderUsage)}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
}));
