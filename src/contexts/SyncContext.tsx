import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { SyncEngine } from '@/sync/SyncEngine';
import type { SyncState } from '@/sync/syncStore';
import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const SyncContext = createContext<SyncEngine | null>(null);

interface SyncProviderProps {
  children: ReactNode;
}

/** Runs the sync engine for as long as the database is open. */
export function SyncProvider({ children }: SyncProviderProps): ReactNode {
  const database = useDatabase();
  const services = useServices();
  const queryClient = useQueryClient();
  const engine = useMemo(
    () => new SyncEngine({ database, services, queryClient }),
    [database, services, queryClient],
  );

  useEffect(() => {
    void engine.start();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void engine.handleForeground();
      }
    });
    return () => {
      subscription.remove();
      void engine.stop();
    };
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncContext, 'SyncProvider');
}

export function useSyncState(): SyncState {
  return useStore(useSyncEngine().store);
}
