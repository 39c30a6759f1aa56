import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasInlineHeader } from '@/hooks/useHasInlineHeader';
import { SPACING } from '@/theme';

/** A detail's buttons. They fill a narrow screen, and keep their own widths in a wide pane. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const hasInlineHeader = useHasInlineHeader();

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View key={button.key} style={!hasInlineHeader && styles.growingCell}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  growingCell: { flexGrow: 1, flexShrink: 1 },
});
