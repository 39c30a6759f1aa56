import { loadEntitlementStore } from '@/store/entitlementStore';
import { InMemoryPreferenceStorage } from '../../../test/fakes/InMemoryPreferenceStorage';

describe('loadEntitlementStore', () => {
  it('loads what an earlier store saved', async () => {
    const storage = new InMemoryPreferenceStorage();
    const earlierStore = await loadEntitlementStore(storage);
    await earlierStore.getState().updateEntitlement({ isPro: true, receipt: 'receipt' });

    const store = await loadEntitlementStore(storage);

    expect(store.getState().entitlement).toMatchObject({ isPro: true, receipt: 'receipt' });
  });

  it.each(['{"isPro":', '{"isPro":"yes"}'])('is free when the stored value is %s', async json => {
    const storage = new InMemoryPreferenceStorage();
    await storage.setItem('entitlement', json);

    const store = await loadEntitlementStore(storage);

    expect(store.getState().entitlement.isPro).toBe(false);
  });
});
