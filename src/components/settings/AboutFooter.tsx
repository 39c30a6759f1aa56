import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { SPACING } from '@/theme';
import { version } from '../../../package.json';

export function AboutFooter(): ReactNode {
  return (
    <View style={styles.footer}>
      <BrandMark size={32} />
      <AppText variant="caption" color="textSecondary">{`Nozzlebook ${version}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
});
