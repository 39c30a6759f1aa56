import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { PrintDetailView } from '@/components/prints/PrintDetailView';
import { definePrintDetailQuery } from '@/hooks/prints/printQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function PrintDetailScreen({ route }: ScreenProps<'PrintDetail'>): ReactNode {
  const detailQuery = useDatabaseQuery(definePrintDetailQuery(route.params.printJobId));

  return (
    <QueryBoundary query={detailQuery} recordName="print" header={<DetailHeader title="Print" />}>
      {detail => <PrintDetailView detail={detail} />}
    </QueryBoundary>
  );
}
