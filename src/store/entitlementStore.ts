import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { PreferenceStorage } from '@/services/PreferenceStorage';
import { readPreference, writePreference } from './preferences';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['store', 'restored']),
  purchasedAt: z.string().nullable(),
  accountId: z.string().nullable(),
  /** The store's proof of purchase, for the server. Null when Pro came from an account. */
  receipt: z.string().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  source: 'store',
  purchasedAt: null,
  accountId: null,
  receipt: null,
};

export interface EntitlementState {
  entitlement: Entitlement;
  /** Applies at once. The promise rejects if the entitlement could not be stored. */
  updateEntitlement: (changes: Partial<Entitlement>) => Promise<void>;
}

/** The entitlement is stored outside the database, so deleting all data keeps it. */
export function saveEntitlement(
  storage: PreferenceStorage,
  entitlement: Entitlement,
): Promise<void> {
  return writePreference(storage, ENTITLEMENT_KEY, entitlement);
}

export async function loadEntitlementStore(
  storage: PreferenceStorage,
): Promise<StoreApi<EntitlementState>> {
  const storedEntitlement = await readPreference(
    storage,
    ENTITLEMENT_KEY,
    entitlementSchema,
    FREE_ENTITLEMENT,
  );
  return createStore<EntitlementState>((set, get) => ({
    entitlement: storedEntitlement,
    updateEntitlement: changes => {
      const entitlement = { ...get().entitlement, ...changes };
      set({ entitlement });
      return saveEntitlement(storage, entitlement);
    },
  }));
}
