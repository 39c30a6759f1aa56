import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Braces from 'lucide-react-native/icons/braces';
import Disc3 from 'lucide-react-native/icons/disc-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { ExportRow } from '@/components/backup/ExportRow';
import { FullBackupCard } from '@/components/backup/FullBackupCard';
import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { Columns } from '@/components/common/Columns';
import { ColumnSection } from '@/components/common/ColumnSection';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Section } from '@/components/common/Section';
import { useExport } from '@/hooks/backup/useExport';
import { useRestore } from '@/hooks/backup/useRestore';
import { useFileInput } from '@/hooks/useFileInput';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function BackupScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const exportState = useExport();
  const { step, openFile, confirmRestore, closeFile } = useRestore();
  const chooseFile = useFileInput(openFile, step?.name !== 'restoring');

  return (
    <ScrollScreen header={<ScreenHeader title="Export and backup" />}>
      <Columns
        first={
          <>
            <ColumnSection title="Back up">
              <FullBackupCard {...exportState} />
            </ColumnSection>{' '}
            <Section title="Export">
              <ListCard>
                <ExportRow
                  kind="data"
                  icon={Braces}
                  title="All data as JSON"
                  subtitle="Everything but the photos"
                  {...exportState}
                />
                <ExportRow
                  kind="prints"
                  icon={Layers}
                  title="Prints as CSV"
                  subtitle="With costs and settings"
                  {...exportState}
                />
                <ExportRow
                  kind="spools"
                  icon={Disc3}
                  title="Spools as CSV"
                  subtitle="With stock and prices"
                  {...exportState}
                />
              </ListCard>
            </Section>
          </>
        }
        second={
          <Section title="Import">
            <ListCard>
              <ListRow
                title="Restore a backup"
                subtitle="From a Nozzlebook ZIP or JSON file"
                leading={<IconBadge icon={ArchiveRestore} tone="neutral" />}
                hasChevron
                onPress={chooseFile}
              />
              <ListRow
                title="Import spools"
                subtitle="From Spoolman or a spreadsheet"
                leading={<IconBadge icon={FileSpreadsheet} tone="neutral" />}
                hasChevron
                onPress={() => navigate('SpoolImport')}
              />
            </ListCard>
          </Section>
        }
      />
      {step && (
        <RestoreSheet
          step={step}
          onConfirm={confirmRestore}
          onChooseFile={chooseFile}
          onClose={closeFile}
        />
      )}
    </ScrollScreen>
  );
}
