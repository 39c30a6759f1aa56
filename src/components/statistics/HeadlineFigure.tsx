import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING, type TextColor } from '@/theme';

interface HeadlineFigureProps {
  value: string;
  caption: string;
  color?: TextColor;
  children?: ReactNode;
}

/** The first row of a `ListCard`: one amount and what it means. */
export function HeadlineFigure({
  value,
  caption,
  color,
  children,
}: HeadlineFigureProps): ReactNode {
  return (
    <View style={styles.container}>
      <View accessible>
        <AppText variant="title" color={color}>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm, padding: SPACING.lg } });
