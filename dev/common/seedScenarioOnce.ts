import { openDatabase } from '@/database/openDatabase';
import type { AppServices } from '@/services/AppServices';
import { FREE_ENTITLEMENT, saveEntitlement } from '@/store/entitlementStore';
import { seedScenario, type Scenario } from './sampleLogbook/seedScenario';

export const SEEDED_KEY = 'seededScenario';

/** Fills the logbook at the first start, and buys Pro for every scenario but `free-limit`. */
export async function seedScenarioOnce(services: AppServices, scenario: Scenario): Promise<void> {
  const { sqlDriver, clock, photoStorage, preferenceStorage, billing } = services;
  if ((await preferenceStorage.getItem(SEEDED_KEY)) !== null) {
    return;
  }

  const database = await openDatabase({ sqlDriver, clock, getIsPro: () => true });
  await seedScenario({ database, photoStorage, now: clock.getTime() }, scenario);
  await database.close();

  if (scenario !== 'free-limit') {
    const purchase = await billing.purchase();
    await saveEntitlement(preferenceStorage, { ...FREE_ENTITLEMENT, ...purchase });
  }
  await preferenceStorage.setItem(SEEDED_KEY, scenario);
}
