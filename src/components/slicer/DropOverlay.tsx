import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { createThemedStyles, createTint, RADIUS, SPACING } from '@/theme';

interface DropOverlayProps {
  title: string;
}

export function DropOverlay({ title }: DropOverlayProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.outline}>
        <EmptyState
          icon={FileUp}
          title={title}
          message="A slicer file is G-code, .bgcode or a sliced 3MF."
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    padding: SPACING.lg,
    backgroundColor: createTint(colors.background, 0.98),
    pointerEvents: 'none',
  },
  outline: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: RADIUS.card,
  },
}));
