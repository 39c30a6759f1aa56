import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, SPACING } from '@/theme';

export function RowDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.border },
}));
