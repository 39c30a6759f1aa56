import { useState, type ReactNode } from 'react';
import { QueryBoundary, type QueryState } from '@/components/common/QueryBoundary';
import { EditorHeader } from './EditorHeader';

interface EditorBoundaryProps<Data> {
  query: QueryState<Data>;
  title: string;
  recordName?: string;
  children: (data: Data) => ReactNode;
}

/**
 * A `QueryBoundary` that keeps its first data, so that a sync which changes or deletes the record
 * does not close the form and lose its input.
 */
export function EditorBoundary<Data>({
  query,
  title,
  recordName,
  children,
}: EditorBoundaryProps<Data>): ReactNode {
  const [firstData, setFirstData] = useState(query.data);
  if (firstData === undefined && query.data !== undefined) {
    setFirstData(query.data);
  }
  return (
    <QueryBoundary
      query={{ data: firstData, isError: query.isError, refetch: query.refetch }}
      recordName={recordName}
      header={<EditorHeader title={title} />}
    >
      {children}
    </QueryBoundary>
  );
}
