import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { ListCard } from './ListCard';
import { RowContainer } from './RowContainer';
import { useIsSlowLoad } from './useIsSlowLoad';

const ROW_COUNT = 4;

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const isVisible = useIsSlowLoad(true);

  return (
    <View role="progressbar" aria-label="Loading" style={styles.container}>
      {isVisible && (
        <ListCard>
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <RowContainer key={index}>
              <View style={styles.thumbnail} />
              <View style={styles.lines}>
                <View style={[styles.line, styles.longLine]} />
                <View style={styles.line} />
              </View>
            </RowContainer>
          ))}
        </ListCard>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  thumbnail: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.control,
    backgroundColor: colors.elevated,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '40%', height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.elevated },
  longLine: { width: '70%' },
}));
