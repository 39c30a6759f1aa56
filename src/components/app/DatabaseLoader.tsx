import { useQuery } from '@tanstack/react-query';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { DatabaseProvider } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { NewerDatabaseError } from '@/database/migrations/migrateDatabase';
import { openDatabase } from '@/database/openDatabase';
import { useAppStores } from '@/store/AppStores';

interface DatabaseLoaderProps {
  children: ReactNode;
}

/** Renders `children` once the database is open. */
export function DatabaseLoader({ children }: DatabaseLoaderProps): ReactNode {
  const { sqlDriver, clock } = useServices();
  const { entitlementStore } = useAppStores();
  const {
    data: database,
    error,
    refetch,
  } = useQuery({
    queryKey: ['openDatabase'],
    queryFn: () =>
      openDatabase({
        sqlDriver,
        clock,
        getIsPro: () => entitlementStore.getState().entitlement.isPro,
      }),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (database !== undefined) {
    return <DatabaseProvider database={database}>{children}</DatabaseProvider>;
  }
  if (error instanceof NewerDatabaseError) {
    return (
      <EmptyState
        icon={CircleArrowUp}
        title="Update the app"
        message="This logbook was saved by a newer Nozzlebook. It is untouched, and opens again once you update."
      />
    );
  }
  return (
    error && (
      <ErrorState
        title="Couldn’t open your logbook"
        message="Nothing has been deleted. Check that this device has free space, then try again."
        onRetry={() => void refetch()}
      />
    )
  );
}
