import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { sumBy } from '@/utils/collections';
import { useRequiredContext } from './useRequiredContext';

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

const DatabaseContext = createContext<Database | null>(null);

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

/** Provides `database`, and marks its queries as stale whenever a transaction commits. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactElement {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      database.subscribe(() => {
        queryClient.setQueriesData<Pages>({ queryKey: PAGED_QUERY_KEY }, mergePages);
        void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      }),
    [database, queryClient],
  );

  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseProvider');
}
