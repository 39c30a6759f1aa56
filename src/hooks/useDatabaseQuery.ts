import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { DATABASE_QUERY_KEY, PAGED_QUERY_KEY } from '@/contexts/databaseQueries';
import { useGetIsScreenActive } from '@/contexts/ScreenActivityContext';
import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';

const PAGE_SIZE = 30;

export interface PagedQuery<Item> {
  /** The items of all loaded pages. */
  data: Item[] | undefined;
  isError: boolean;
  isPlaceholderData: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

interface DatabaseQueryOptions {
  /** Shows the previous key's data while the new key loads, as a search or a filter should. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

/** A result stays valid until a commit invalidates it, and needs no network. */
const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'always', retry: false } as const;

/**
 * Reads the device database, and again after each commit. A covered screen defers the second
 * read until it is active again, so a save costs only the visible screen's statements.
 */
export function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
  { keepsPreviousData = false, isEnabled = true }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const getIsActive = useGetIsScreenActive();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    enabled: query => isEnabled && (getIsActive() || query.state.data === undefined),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns a function that gives `useDatabaseQuery` a result to show while it reads `key`. */
export function useSetStaleResult(): (key: readonly unknown[], data: unknown) => void {
  const queryClient = useQueryClient();
  return (key, data) => {
    const queryKey = [DATABASE_QUERY_KEY, ...key];
    queryClient.setQueryData(queryKey, data);
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  };
}

/**
 * Reads an editor's starting data once. Later commits leave it alone, so that a record that a pull
 * deletes during the edit does not take the form and its input with it.
 */
export function useEditorQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  const editorId = useId();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['editor', editorId, ...key],
    queryFn: () => read(database),
    gcTime: 0,
  });
}

/** Like `useDatabaseQuery`, for a list that loads `PAGE_SIZE` items at a time. */
export function usePagedDatabaseQuery<Item>(
  key: readonly unknown[],
  readPage: (database: Database, range: PageRange) => Promise<Item[]>,
): PagedQuery<Item> {
  const database = useDatabase();
  const getIsActive = useGetIsScreenActive();
  const { data, isError, isPlaceholderData, refetch, fetchNextPage } = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...PAGED_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: { offset: 0, limit: PAGE_SIZE },
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.length < limit ? undefined : { offset: offset + limit, limit: PAGE_SIZE },
    select: flattenPages,
    enabled: query => getIsActive() || query.state.data === undefined,
    placeholderData: keepPreviousData,
    // A list that was left would otherwise reopen with every page that it had loaded.
    gcTime: 0,
  });
  // By default this would cancel a read that follows a commit, and keep the stale pages.
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  return { data, isError, isPlaceholderData, refetch, loadNextPage };
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}
