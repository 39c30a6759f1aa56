import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollScreen } from './ScrollScreen';
import { Skeleton } from './Skeleton';

/** The part of a React Query result, plain or infinite, that the boundary reads. */
export interface QueryState<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Names the record in the state shown for null data, for example `print`. */
  recordName?: string;
  /** Pass the header where `children` render a whole screen, so that the other states have one. */
  header?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its loading, error or deleted state. */
export function QueryBoundary<Data>({
  query,
  recordName = 'item',
  header,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }

  function renderFallback(): ReactNode {
    if (query.data === null) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`This ${recordName} no longer exists`}
          message="It was deleted, here or on another device."
        />
      );
    }
    return query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <Skeleton />;
  }

  return header ? (
    <ScrollScreen header={header}>{renderFallback()}</ScrollScreen>
  ) : (
    renderFallback()
  );
}
