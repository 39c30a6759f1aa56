import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import type { Database } from '@/database/Database';

/** The first element of the key of every query that reads the device database. */
export const DATABASE_QUERY_KEY = 'database';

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
        void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] });
      }),
    [database, queryClient],
  );

  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  const database = useContext(DatabaseContext);
  if (database === null) {
    throw new Error('useDatabase requires a DatabaseProvider ancestor.');
  }
  return database;
}
