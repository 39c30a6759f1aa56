import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import type { SlicerFill } from '@/domain/slicer/buildSlicerFill';
import { SPACING } from '@/theme';
import { describeTotals, listCautions } from './describeSlicerFill';
import { PlateThumbnail } from './PlateThumbnail';

interface SlicerFillNoteProps {
  fileName: string;
  fill: SlicerFill;
  printerCaution: string | null;
  onDismiss: () => void;
}

export function SlicerFillNote({
  fileName,
  fill,
  printerCaution,
  onDismiss,
}: SlicerFillNoteProps): ReactNode {
  const cautions = [printerCaution, ...listCautions(fill)].filter(caution => caution !== null);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PlateThumbnail fill={fill} size={44} />
        <View role="status" aria-live="polite" style={styles.text}>
          <AppText variant="bodyStrong">{describeTotals(fill)}</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {`Filled from ${fileName}`}
          </AppText>
        </View>
        <IconButton icon={X} label="Dismiss" variant="muted" onPress={onDismiss} />
      </View>
      {cautions.map(caution => (
        <View key={caution} style={styles.caution}>
          <Icon icon={TriangleAlert} color="warning" />
          <AppText variant="caption" style={styles.text}>
            {caution}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginRight: -SPACING.sm },
  caution: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
