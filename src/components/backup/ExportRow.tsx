import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { ExportKind } from '@/exporters/createExportFile';
import type { ExportState } from '@/hooks/backup/useExport';
import { SPACING } from '@/theme';

interface ExportRowProps extends ExportState {
  kind: ExportKind;
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function ExportRow(props: ExportRowProps): ReactNode {
  const { kind, icon, title, subtitle, activeExport, startExport } = props;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBadge icon={icon} tone="neutral" />}
      trailing={<Icon icon={Share} color="accent" />}
      disabled={activeExport !== null}
      onPress={() => startExport(kind)}
    >
      {activeExport?.kind === kind && (
        <View style={styles.progress}>
          <ProgressBar ratio={activeExport.progress} label="Exporting" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm } });
