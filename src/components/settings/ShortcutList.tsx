import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { createThemedStyles, SPACING } from '@/theme';

const SHORTCUTS = [
  { action: 'Add to the open list', keys: 'N' },
  { action: 'Search the open list', keys: '/' },
  { action: 'Save', keys: 'Ctrl or ⌘ + S' },
  { action: 'Close', keys: 'Esc' },
];

export function ShortcutList(): ReactNode {
  const styles = useStyles();

  return (
    <Card>
      {SHORTCUTS.map(({ action, keys }) => (
        <View key={action} style={styles.row}>
          <AppText style={styles.action}>{action}</AppText>
          <View style={styles.keys}>
            <AppText variant="captionStrong" align="center">
              {keys}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  action: { flex: 1 },
  keys: {
    minWidth: 28,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 6,
    backgroundColor: colors.elevated,
  },
}));
