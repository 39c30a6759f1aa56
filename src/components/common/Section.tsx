import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

interface SectionProps extends SectionHeaderProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ style, children, ...headerProps }: SectionProps): ReactNode {
  return (
    <View style={style}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
