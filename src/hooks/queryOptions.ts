import {
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { DATABASE_QUERY_KEY, PAGED_QUERY_KEY } from '@/contexts/databaseQueries';
import type { Database } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';

const PAGE_SIZE = 30;
/** Keeps a preloaded result until its screen has mounted, and little longer after it has closed. */
const SHORT_CACHE_TIME_MS = 1000;

/** A result stays valid until a commit invalidates it, and needs no network. */
const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, networkMode: 'always', retry: false } as const;

export interface QueryDefinition<Data> {
  key: readonly unknown[];
  read: (database: Database) => Promise<Data>;
}

export interface PagedQueryDefinition<Item> {
  key: readonly unknown[];
  readPage: (database: Database, range: PageRange) => Promise<Item[]>;
}

export function buildQueryOptions<Data>(
  database: Database,
  { key, read }: QueryDefinition<Data>,
): UseQueryOptions<Data> {
  return {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: () => read(database),
  };
}

/** The result belongs to the one editor with `routeKey`, and no commit invalidates it. */
export function buildEditorQueryOptions<Data>(
  database: Database,
  definition: QueryDefinition<Data>,
  routeKey: string,
): UseQueryOptions<Data> {
  return {
    ...buildQueryOptions(database, definition),
    queryKey: ['editor', routeKey, ...definition.key],
    gcTime: SHORT_CACHE_TIME_MS,
  };
}

export function buildPagedQueryOptions<Item>(
  database: Database,
  { key, readPage }: PagedQueryDefinition<Item>,
): UseInfiniteQueryOptions<Item[], Error, InfiniteData<Item[]>, QueryKey, PageRange> {
  return {
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...PAGED_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: { offset: 0, limit: PAGE_SIZE },
    getNextPageParam: (lastPage, _pages, { offset, limit }) =>
      lastPage.length < limit ? undefined : { offset: offset + limit, limit: PAGE_SIZE },
    // A list that was left would otherwise reopen with every page that it had loaded.
    gcTime: SHORT_CACHE_TIME_MS,
  };
}
