import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { DATABASE_QUERY_KEY, useDatabase } from '@/contexts/DatabaseContext';
import { usePane } from '@/contexts/PaneContext';
import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';

export const PAGE_SIZE = 30;

interface DatabaseQueryOptions {
  /** Shows the previous key's data while the new key loads, as a search or a filter should. */
  keepsPreviousData?: boolean;
  /** Drops the data on unmount. An editor needs this, so that it never starts from stale data. */
  isUncached?: boolean;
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
  { keepsPreviousData = false, isUncached = false, isEnabled = true }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  const { isActive } = usePane();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    ...(isUncached && { gcTime: 0 }),
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
    enabled: query => isEnabled && (isActive || query.state.data === undefined),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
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
): UseInfiniteQueryResult<Item[]> {
  const database = useDatabase();
  const { isActive } = usePane();
  return useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: flattenPages,
    enabled: query => isActive || query.state.data === undefined,
    placeholderData: keepPreviousData,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}
