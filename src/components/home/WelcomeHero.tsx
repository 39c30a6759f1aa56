import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { SPACING } from '@/theme';

const ORANGE_SPOOL = { colorHex: '#F26B1D', extraColorHexes: [] };
const BLUE_SPOOL = { colorHex: '#5B7CFA', extraColorHexes: [] };

export function WelcomeHero(): ReactNode {
  return (
    <View style={styles.hero}>
      <View aria-hidden style={styles.picture}>
        <SpoolGauge spool={ORANGE_SPOOL} remainingRatio={0.85} size={60} />
        <BrandMark size={96} />
        <SpoolGauge spool={BLUE_SPOOL} remainingRatio={0.4} size={60} />
      </View>
      <AppText role="heading" aria-level={2} variant="title" align="center">
        Welcome to Nozzlebook
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        Know what every print cost, which settings worked and how much filament is left.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  picture: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
  message: { maxWidth: 340 },
});
