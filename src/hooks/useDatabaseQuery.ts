import { useRoute } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useGetIsScreenActive } from '@/contexts/ScreenActivityContext';
import {
  buildEditorQueryOptions,
  buildPagedQueryOptions,
  buildQueryOptions,
  type PagedQueryDefinition,
  type QueryDefinition,
} from './queryOptions';

export interface PagedQuery<Item> {
  /** The items of all loaded pages. */
  data: Item[] | undefined;
  isError: boolean;
  isPlaceholderData: boolean;
  refetch: () => unknown;
  loadNextPage: () => void;
}

interface DatabaseQueryOptions<Data> {
  /** Shows the previous key's data while the new key loads, as a search or a filter should. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
  /** A current result for the key, which replaces its first read. */
  initialData?: Data;
}

/**
 * Reads the device database, and again after each commit. A covered screen defers the second
 * read until it is active again, so a save costs only the visible screen's statements.
 */
export function useDatabaseQuery<Data>(
  definition: QueryDefinition<Data>,
  { keepsPreviousData = false, isEnabled = true, initialData }: DatabaseQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const getIsActive = useGetIsScreenActive();
  return useQuery({
    ...buildQueryOptions(useDatabase(), definition),
    enabled: query => isEnabled && (getIsActive() || query.state.data === undefined),
    initialData,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns a function that gives `useDatabaseQuery` a result to show while it reads again. */
export function useSetStaleResult(): <Data>(definition: QueryDefinition<Data>, data: Data) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return (definition, data) => {
    const { queryKey } = buildQueryOptions(database, definition);
    queryClient.setQueryData(queryKey, data);
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  };
}

/**
 * Reads an editor's starting data once. Later commits leave it alone, so that a record that a pull
 * deletes during the edit does not take the form and its input with it.
 */
export function useEditorQuery<Data>(definition: QueryDefinition<Data>): UseQueryResult<Data> {
  return useQuery(buildEditorQueryOptions(useDatabase(), definition, useRoute().key));
}

/** Like `useDatabaseQuery`, for a list that loads a page at a time. */
export function usePagedDatabaseQuery<Item>(
  definition: PagedQueryDefinition<Item>,
): PagedQuery<Item> {
  const getIsActive = useGetIsScreenActive();
  const queryClient = useQueryClient();
  const options = buildPagedQueryOptions(useDatabase(), definition);
  const { data, isError, isPlaceholderData, refetch, fetchNextPage } = useInfiniteQuery({
    ...options,
    select: flattenPages,
    // A covered list reads until it has a row, so that it never opens on an outdated empty state.
    enabled: query => getIsActive() || !query.state.data?.pages[0]?.length,
    placeholderData: keepPreviousData,
  });

  /** Reading a further page marks the earlier ones as fresh, so stale ones are read first. */
  async function appendPage(): Promise<void> {
    if (queryClient.getQueryState(options.queryKey)?.isInvalidated) {
      await refetch({ cancelRefetch: false });
    }
    await fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, isPlaceholderData, refetch, loadNextPage: () => void appendPage() };
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}
