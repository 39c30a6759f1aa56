import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SectionHeaderProps {
  title: string;
  /** A total or other summary at the trailing edge. */
  detail?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        aria-level={2}
        variant="overline"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    alignContent: 'center',
    minHeight: 36,
    paddingHorizontal: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm + 2,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // Negative margins keep the 44 pt target from making the header taller.
  action: {
    justifyContent: 'center',
    marginVertical: -14,
    marginRight: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
