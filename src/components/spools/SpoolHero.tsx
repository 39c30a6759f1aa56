import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { SpoolWithStock } from '@/domain/records/spool';
import { describeSpool } from '@/domain/spoolLabel';
import { SPACING } from '@/theme';
import { formatGrams } from '@/utils/formatNumber';
import { SpoolStockGauge } from './SpoolStockGauge';

interface SpoolHeroProps {
  spool: SpoolWithStock;
  /** Follows the stock, for example `of 1 kg`. */
  caption: string;
  /** Status pills. */
  children?: ReactNode;
}

/** A large gauge beside the spool's name and stock. */
export function SpoolHero({ spool, caption, children }: SpoolHeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <SpoolStockGauge spool={spool} size={104} />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {spool.colorName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeSpool(spool)}
        </AppText>
        <View style={[styles.line, styles.stock]}>
          <AppText variant="display">{formatGrams(spool.remainingG)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <View style={styles.line}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
  stock: { alignItems: 'baseline', rowGap: 0 },
});
