import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, type ReactElement, type ReactNode } from 'react';
import type { Database } from '@/database/Database';
import { invalidateDatabaseQueries } from './databaseQueries';
import { useRequiredContext } from './useRequiredContext';

const DatabaseContext = createContext<Database | null>(null);

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

/** Provides `database`, and marks its queries as stale whenever a transaction commits. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactElement {
  const queryClient = useQueryClient();

  useEffect(
    () => database.subscribe(() => void invalidateDatabaseQueries(queryClient)),
    [database, queryClient],
  );

  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseProvider');
}
