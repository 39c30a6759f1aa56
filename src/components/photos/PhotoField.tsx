import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useServices } from '@/contexts/ServicesContext';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import { MAX_PHOTO_COUNT } from '@/domain/records/photo';
import { createThemedStyles, RADIUS, SPACING, useIsWideLayout, useTheme } from '@/theme';
import { AddPhotoButton } from './AddPhotoButton';
import { PhotoTile } from './PhotoTile';
import { usePhotoDrop } from './usePhotoDrop';
import { usePhotoQueue } from './usePhotoQueue';

interface PhotoFieldProps {
  /** In display order, the cover first. */
  value: readonly DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  /** Lets the editor hold Save until the picked photos are in `value`. */
  onImportingChange?: (isImporting: boolean) => void;
}

/** The print editor's Photos section. Keep it mounted: unmounting deletes its unsaved files. */
export function PhotoField({ value, onChange, onImportingChange }: PhotoFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fileDrop } = useServices();
  const isWide = useIsWideLayout();
  const { pendingCount, availableCount, addImages } = usePhotoQueue(value, onChange);
  const isImporting = pendingCount > 0;
  const hasTiles = value.length > 0 || isImporting;
  const cellStyle = [styles.cell, isWide && styles.wideCell];

  usePhotoDrop(files => void addImages(files));
  useEffect(() => onImportingChange?.(isImporting), [isImporting, onImportingChange]);

  function listOtherPhotos(photo: DraftPhoto): DraftPhoto[] {
    return value.filter(other => other.id !== photo.id);
  }

  return (
    <Section title="Photos" detail={hasTiles ? `${value.length} of ${MAX_PHOTO_COUNT}` : undefined}>
      <Card style={styles.card}>
        {hasTiles && (
          <View style={styles.grid}>
            {value.map((photo, index) => (
              <View key={photo.id} style={cellStyle}>
                <PhotoTile
                  photoId={photo.id}
                  index={index}
                  onMakeCover={() => onChange([photo, ...listOtherPhotos(photo)])}
                  onRemove={() => onChange(listOtherPhotos(photo))}
                />
              </View>
            ))}
            {Array.from({ length: pendingCount }, (_, index) => (
              <View key={index} style={cellStyle}>
                <ActivityIndicator
                  aria-label="Adding photo"
                  color={colors.accent}
                  style={styles.pendingTile}
                />
              </View>
            ))}
          </View>
        )}
        {availableCount > 0 && (
          <AddPhotoButton
            maxCount={availableCount}
            onPick={uris => void addImages(uris.map(uri => ({ uri })))}
          />
        )}
        {availableCount > 0 && fileDrop && isWide && (
          <AppText variant="caption" color="textSecondary" align="center">
            Or drop photos on this window
          </AppText>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  wideCell: { width: '20%' },
  pendingTile: { flex: 1, borderRadius: RADIUS.control, backgroundColor: colors.elevated },
}));
