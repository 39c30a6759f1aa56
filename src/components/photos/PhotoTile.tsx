import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionSheet, type MenuAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photoId: string;
  index: number;
  onMakeCover: () => void;
  onRemove: () => void;
}

/** A photo in the editor. It fills its parent and opens the photo's actions. */
export function PhotoTile({ photoId, index, onMakeCover, onRemove }: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCover = index === 0;
  const title = isCover ? 'Cover photo' : `Photo ${index + 1}`;
  const coverAction: MenuAction = { label: 'Use as cover', icon: Star, onPress: onMakeCover };
  const removeAction: MenuAction = {
    label: 'Remove photo',
    icon: Trash,
    tone: 'error',
    onPress: onRemove,
  };

  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsSheetOpen(true)} style={styles.tile}>
        <PhotoImage photoId={photoId} variant="thumbnail" />
        {isCover && (
          <View style={styles.badge}>
            <AppText variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
              Cover
            </AppText>
          </View>
        )}
      </Touchable>
      <ActionSheet
        isOpen={isSheetOpen}
        title={title}
        actions={isCover ? [removeAction] : [coverAction, removeAction]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.elevated },
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
