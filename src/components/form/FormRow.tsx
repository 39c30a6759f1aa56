import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme';

interface FormRowProps {
  /** At normal text size. Fields that would be narrower wrap onto the next line. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields side by side, in equal widths. */
export function FormRow({ minFieldWidth = 136, children }: FormRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(field => (
          <View key={field.key} style={[styles.cell, { flexBasis: minFieldWidth * fontScale }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
