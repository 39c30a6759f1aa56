import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconBadge } from '@/components/common/IconBadge';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { ProgressBar } from '@/components/common/ProgressBar';
import { RECORD_TYPE_LABELS } from '@/components/common/recordTypeLabels';
import { useExportedRecordCounts, type ExportState } from '@/hooks/backup/useExport';
import { SPACING } from '@/theme';
import { formatNumber, MISSING_VALUE } from '@/utils/formatNumber';

const SHOWN_TYPES = ['printJob', 'spool', 'photo'] as const;

export function FullBackupCard({ activeExport, startExport }: ExportState): ReactNode {
  const counts = useExportedRecordCounts().data;
  const isExporting = activeExport?.kind === 'backup';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge icon={Archive} />
        <View style={styles.text}>
          <AppText variant="heading">Full backup</AppText>
          <AppText variant="caption" color="textSecondary">
            Your whole logbook and its photos in one ZIP. Keep it off this device.
          </AppText>
        </View>
      </View>
      <KeyValueGrid
        entries={SHOWN_TYPES.map(type => ({
          label: RECORD_TYPE_LABELS[type],
          value: counts ? formatNumber(counts[type]) : MISSING_VALUE,
        }))}
      />
      {isExporting && <ProgressBar ratio={activeExport.progress} label="Exporting" />}
      <Button
        label="Export backup"
        icon={Share}
        isLoading={isExporting}
        disabled={activeExport !== null && !isExporting}
        onPress={() => startExport('backup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
