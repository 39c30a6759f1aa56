import { useStore } from 'zustand';
import { useAppStores } from '@/store/AppStores';
import type { EntitlementState } from '@/store/entitlementStore';

export function useEntitlement(): EntitlementState {
  return useStore(useAppStores().entitlementStore);
}

export function useIsPro(): boolean {
  return useStore(useAppStores().entitlementStore, state => state.entitlement.isPro);
}
