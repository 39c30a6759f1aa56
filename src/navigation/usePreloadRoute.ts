import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import {
  buildEditorQueryOptions,
  buildPagedQueryOptions,
  buildQueryOptions,
} from '@/hooks/queryOptions';
import { getRouteQueries } from './routeQueries';
import type { StackRoute } from './routeStack';

/** A restore or a pull can hold the database for longer. The screen then opens, and waits itself. */
const PRELOAD_TIMEOUT_MS = 60;

/** Never rejects: a screen repeats a read that failed, and shows the error. */
export type PreloadRoute = (route: StackRoute) => Promise<void>;

/** Returns a function that reads a screen's data before it opens, so that it mounts in one pass. */
export function usePreloadRoute(): PreloadRoute {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock } = useServices();

  return useCallback(
    route => {
      const { queries = [], pagedQuery, editorQuery } = getRouteQueries(route, clock);
      const reads = [
        pagedQuery &&
          queryClient.prefetchInfiniteQuery(buildPagedQueryOptions(database, pagedQuery)),
        editorQuery &&
          queryClient.prefetchQuery(buildEditorQueryOptions(database, editorQuery, route.key)),
        ...queries.map(query => queryClient.prefetchQuery(buildQueryOptions(database, query))),
      ];
      return new Promise(resolve => {
        const timer = setTimeout(resolve, PRELOAD_TIMEOUT_MS);
        void Promise.all(reads).then(() => {
          clearTimeout(timer);
          resolve();
        });
      });
    },
    [database, queryClient, clock],
  );
}
