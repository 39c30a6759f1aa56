import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { PhotoImage } from './PhotoImage';

const TILE_SIZE = 52;

interface PhotoStripProps {
  photoIds: readonly string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The viewer's row of thumbnails. */
export function PhotoStrip({ photoIds, selectedIndex, onSelect }: PhotoStripProps): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label="Photos" style={styles.strip}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          role="tab"
          aria-label={`Photo ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.tile, index === selectedIndex && styles.selected]}
        >
          <PhotoImage photoId={photoId} variant="thumbnail" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.elevated,
    opacity: 0.6,
  },
  selected: { borderWidth: 2, borderColor: colors.accent, opacity: 1 },
}));
