import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideDetailPane } from '@/hooks/useIsWideDetailPane';
import { SPACING } from '@/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** A detail's buttons. They fill a narrow screen, and keep their own widths in a wide pane. */
export function ButtonRow({ children }: ButtonRowProps): ReactNode {
  const isWidePane = useIsWideDetailPane();

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(button => (
          <View key={button.key} style={!isWidePane && styles.growingCell}>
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
