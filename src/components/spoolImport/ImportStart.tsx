import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useServices } from '@/contexts/ServicesContext';
import { describeImportError } from '@/importers/ImportError';
import { MAX_INVENTORY_SIZE_MB } from '@/importers/spools/readInventoryTable';

interface ImportStartProps {
  isReading: boolean;
  error: Error | null;
  onChooseFile: () => void;
}

export function ImportStart({ isReading, error, onChooseFile }: ImportStartProps): ReactNode {
  const { fileDrop } = useServices();

  return (
    <>
      {error && (
        <Banner
          tone="error"
          icon={CircleAlert}
          title="Couldn’t read that file"
          message={describeImportError(error, 'Copy it to this device and try again.')}
        />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring your spools in"
        message="You check every spool before it is added. Ones you already have are skipped."
      >
        <Button label="Choose a file" icon={FileUp} isLoading={isReading} onPress={onChooseFile} />
        {fileDrop && (
          <AppText variant="caption" color="textSecondary" align="center">
            or drop it here
          </AppText>
        )}
      </EmptyState>
      <Section title="Works with" detail={`Up to ${MAX_INVENTORY_SIZE_MB} MB`}>
        <ListCard>
          <ListRow
            title="Your own spreadsheet"
            subtitle="Saved as CSV UTF-8, with one spool on each row"
          />
          <ListRow title="Spoolman" subtitle="Its export of spools, as CSV or JSON" />
          <ListRow title="Nozzlebook" subtitle="Spools as CSV, from Backup" />
        </ListCard>
      </Section>
    </>
  );
}
