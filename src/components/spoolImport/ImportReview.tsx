import { useMemo, type ReactNode } from 'react';
import { CardList } from '@/components/common/CardList';
import { FREE_LIMITS } from '@/domain/limits';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { useImportPreview } from '@/hooks/spoolImport/useImportPreview';
import { useImportSpools, type ImportSummary } from '@/hooks/spoolImport/useImportSpools';
import type { ExistingSpools } from '@/importers/spools/planSpoolImport';
import type { InventoryTable } from '@/importers/spools/table/InventoryTable';
import { CurrencyBanner } from './CurrencyBanner';
import { ImportFileCard } from './ImportFileCard';
import { ImportFooter } from './ImportFooter';
import { ImportProblemRow } from './ImportProblemRow';
import { ImportSpoolRow } from './ImportSpoolRow';
import { buildPreviewSections } from './previewSections';
import { QuestionCard } from './QuestionCard';

interface ImportReviewProps {
  fileName: string;
  table: InventoryTable;
  existing: ExistingSpools;
  onChooseFile: () => void;
  onImported: (summary: ImportSummary) => void;
}

export function ImportReview({ existing, onImported, ...fileProps }: ImportReviewProps): ReactNode {
  const { table } = fileProps;
  const currency = useCurrency();
  const isPro = useIsPro();
  const { mapping, inventory, plan, setColumn, setAnswer } = useImportPreview(table, existing);
  const { isImporting, startImport } = useImportSpools(inventory, plan, onImported);
  const sections = useMemo(
    () => buildPreviewSections(inventory.rowErrors, plan),
    [inventory, plan],
  );

  return (
    <>
      <CardList
        sections={sections}
        header={
          <>
            <ImportFileCard {...fileProps} mapping={mapping} setColumn={setColumn} />
            <CurrencyBanner table={table} mapping={mapping} />
            {inventory.questions.map(question => (
              <QuestionCard key={question.id} question={question} onAnswer={setAnswer} />
            ))}
          </>
        }
        renderItem={item =>
          'error' in item ? (
            <ImportProblemRow error={item.error} format={table.format} />
          ) : (
            <ImportSpoolRow row={item.row} spoolNumber={item.spoolNumber} currency={currency} />
          )
        }
      />
      <ImportFooter
        newCount={plan.newSpools.length}
        problemCount={inventory.rowErrors.length}
        hasOpenQuestion={inventory.questions.some(question => question.answer === null)}
        availableCount={isPro ? Infinity : FREE_LIMITS.spool - existing.liveSpools.length}
        isImporting={isImporting}
        onImport={startImport}
      />
    </>
  );
}
