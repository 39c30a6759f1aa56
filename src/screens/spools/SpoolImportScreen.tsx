import { useState, type ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ImportResult } from '@/components/spoolImport/ImportResult';
import { ImportReview } from '@/components/spoolImport/ImportReview';
import { ImportStart } from '@/components/spoolImport/ImportStart';
import { useExistingSpools, type ImportSummary } from '@/hooks/spoolImport/useImportSpools';
import { useInventoryFile } from '@/hooks/spoolImport/useInventoryFile';
import { useFileInput } from '@/hooks/useFileInput';

export function SpoolImportScreen(): ReactNode {
  const inventoryFile = useInventoryFile();
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const existingQuery = useExistingSpools(inventoryFile.isSuccess && summary === null);
  const chooseFile = useFileInput(file => {
    setSummary(null);
    inventoryFile.mutate(file);
  }, true);
  const header = <ScreenHeader title="Import spools" />;

  if (summary) {
    return (
      <ScrollScreen header={header}>
        <ImportResult summary={summary} onImportAnother={chooseFile} />
      </ScrollScreen>
    );
  }
  if (!inventoryFile.isSuccess) {
    return (
      <ScrollScreen header={header}>
        <ImportStart
          isReading={inventoryFile.isPending}
          error={inventoryFile.error}
          onChooseFile={chooseFile}
        />
      </ScrollScreen>
    );
  }

  return (
    <QueryBoundary query={existingQuery} header={header}>
      {existing => (
        <Screen header={header}>
          <ImportReview
            key={inventoryFile.submittedAt}
            fileName={inventoryFile.variables.name}
            table={inventoryFile.data}
            existing={existing}
            onChooseFile={chooseFile}
            onImported={setSummary}
          />
        </Screen>
      )}
    </QueryBoundary>
  );
}
