import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PageRange } from '@/database/PageRange';
import { sumBy } from '@/utils/collections';

/** The first element of the key of every query that reads the device database. */
export const DATABASE_QUERY_KEY = 'database';
export const PAGED_QUERY_KEY = [DATABASE_QUERY_KEY, 'paged'];

type Pages = InfiniteData<unknown[], PageRange>;

/** React Query reads each cached page again. As one page, a scrolled list costs one read. */
function mergePages(data: Pages | undefined): Pages | undefined {
  if (data === undefined || data.pages.length === 1) {
    return undefined;
  }
  const limit = sumBy(data.pageParams, range => range.limit);
  return { pages: [data.pages.flat()], pageParams: [{ offset: 0, limit }] };
}

/** Runs the queries of the active screens that a commit has made stale. */
export function refetchStaleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    {
      queryKey: [DATABASE_QUERY_KEY],
      type: 'active',
      predicate: query => query.state.isInvalidated,
    },
    { cancelRefetch: false },
  );
}

/** Marks every database query as stale after a commit, and then runs the active ones. */
export async function invalidateDatabaseQueries(queryClient: QueryClient): Promise<void> {
  const queryKey = [DATABASE_QUERY_KEY];
  const runningQueries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  queryClient.setQueriesData<Pages>({ queryKey: PAGED_QUERY_KEY }, mergePages);
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });

  // A running query may hold rows from before the commit, and its result would count as fresh.
  await Promise.allSettled(runningQueries.map(query => query.promise));
  // In a later task, so that an editor that closes after its save has closed, and reads nothing.
  setTimeout(() => {
    runningQueries.forEach(query => query.invalidate());
    refetchStaleQueries(queryClient);
  });
}
