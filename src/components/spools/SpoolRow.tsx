import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RowContainer } from '@/components/common/RowContainer';
import type { SpoolListItem } from '@/database/spools/listSpools';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { getRemainingRatio, getStockState } from '@/domain/spools/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { formatCount, formatGrams } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';
import { SpoolStockGauge } from './SpoolStockGauge';
import { StockPill } from './StockPill';

interface SpoolRowProps {
  spool: SpoolListItem;
}

export function SpoolRow({ spool }: SpoolRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const spares =
    spool.spareCount > 0 && preventWrapping(formatCount(spool.spareCount, 'full spare'));

  return (
    <RowContainer onPress={() => navigate('SpoolDetail', { spoolId: spool.id })}>
      <SpoolStockGauge spool={spool} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {spool.colorName}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatGrams(spool.remainingG)}
          </AppText>
        </View>
        <View style={[styles.line, styles.details]}>
          <AppText variant="caption" color="textSecondary" style={styles.description}>
            {joinDetails([describeSpool(spool), spares])}
          </AppText>
          <StockPill spool={spool} />
        </View>
        <ProgressBar
          ratio={getRemainingRatio(spool)}
          tone={getStockState(spool) === 'inStock' ? 'accent' : 'warning'}
        />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  details: { flexWrap: 'wrap', rowGap: 2, minHeight: 24, marginBottom: SPACING.xs },
  name: { flex: 1 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
