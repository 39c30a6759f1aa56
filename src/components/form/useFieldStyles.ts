import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** The filled box that typed and picked fields share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.elevated,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
