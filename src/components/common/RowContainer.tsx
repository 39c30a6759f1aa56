import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme';
import { RowActionsContext } from './RowActionsContext';
import { Touchable, type TouchableProps } from './Touchable';

/** The padded, horizontal frame of a row with its own layout. It is a button if given `onPress`. */
export function RowContainer({ style, children, ...touchableProps }: TouchableProps): ReactNode {
  const rowActionProps = useContext(RowActionsContext);
  return touchableProps.onPress ? (
    <Touchable style={[styles.row, style]} {...rowActionProps} {...touchableProps}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
