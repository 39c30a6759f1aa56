import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { createThemedStyles, RADIUS } from '@/theme';

interface CalendarCellProps extends Omit<TouchableProps, 'children'> {
  value: number;
  isSelected: boolean;
  /** Outlines today, or the current year. */
  isCurrent: boolean;
}

/** One day or one year of the calendar. */
export function CalendarCell({
  value,
  isSelected,
  isCurrent,
  style,
  ...touchableProps
}: CalendarCellProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.button, isCurrent && styles.current, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText
        variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {value}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  current: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent, outlineColor: colors.text },
}));
