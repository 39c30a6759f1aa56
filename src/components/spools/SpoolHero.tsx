import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { DetailHero } from '@/components/common/DetailHero';
import type { SpoolWithStock } from '@/domain/records/spool';
import { describeSpool } from '@/domain/spools/spoolLabel';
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
    <DetailHero
      picture={<SpoolStockGauge spool={spool} size={104} />}
      title={spool.colorName}
      subtitle={describeSpool(spool)}
      figure={
        <View style={styles.stock}>
          <AppText variant="display">{formatGrams(spool.remainingG)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      }
    >
      {children}
    </DetailHero>
  );
}

const styles = StyleSheet.create({
  stock: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
