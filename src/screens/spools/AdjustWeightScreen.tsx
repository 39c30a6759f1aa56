import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { AdjustWeightForm } from '@/components/spools/AdjustWeightForm';
import { defineAdjustWeightQuery } from '@/hooks/spools/spoolQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Adjust weight';

export function AdjustWeightScreen({ route }: ScreenProps<'AdjustWeight'>): ReactNode {
  const spoolQuery = useEditorQuery(defineAdjustWeightQuery(route.params.spoolId));

  return (
    <QueryBoundary query={spoolQuery} recordName="spool" header={<EditorHeader title={TITLE} />}>
      {spool => <AdjustWeightForm title={TITLE} spool={spool} />}
    </QueryBoundary>
  );
}
