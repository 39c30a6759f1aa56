import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { ImportSummary } from '@/hooks/spoolImport/useImportSpools';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount, formatWeight } from '@/utils/formatNumber';

interface ImportResultProps {
  summary: ImportSummary;
  onImportAnother: () => void;
}

export function ImportResult({ summary, onImportAnother }: ImportResultProps): ReactNode {
  const { replace } = useAppNavigation();
  const { addedCount, addedWeightG, overLimitCount, problemCount } = summary;
  const sentences = [
    `That’s ${formatWeight(addedWeightG)} of filament.`,
    overLimitCount > 0 && `${formatCount(overLimitCount, 'spool')} didn’t fit the free logbook.`,
    problemCount > 0 && `${formatCount(problemCount, 'row')} couldn’t be read.`,
    overLimitCount + problemCount > 0 && 'Importing the file again adds only what is missing.',
  ];

  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={`${formatCount(addedCount, 'spool')} added`}
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button label="See spools" onPress={() => replace('SpoolList')} />
      <Button label="Import another file" variant="text" onPress={onImportAnother} />
    </EmptyState>
  );
}
