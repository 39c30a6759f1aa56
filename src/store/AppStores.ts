import { createContext } from 'react';
import type { StoreApi } from 'zustand';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { PreferenceStorage } from '@/services/PreferenceStorage';
import { loadAppearanceStore, type AppearanceState } from './appearanceStore';
import { loadEntitlementStore, type EntitlementState } from './entitlementStore';

export interface AppStores {
  appearanceStore: StoreApi<AppearanceState>;
  entitlementStore: StoreApi<EntitlementState>;
}

export async function loadAppStores(storage: PreferenceStorage): Promise<AppStores> {
  const [appearanceStore, entitlementStore] = await Promise.all([
    loadAppearanceStore(storage),
    loadEntitlementStore(storage),
  ]);
  return { appearanceStore, entitlementStore };
}

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'App');
}
