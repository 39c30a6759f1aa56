import { Alert, DevSettings } from 'react-native';
import { eraseLogbook } from '@/database/eraseLogbook';
import { openDatabase } from '@/database/openDatabase';
import type { AppServices } from '@/services/AppServices';
import { FREE_ENTITLEMENT, saveEntitlement } from '@/store/entitlementStore';
import type { ScenarioName } from '../common/developer/ScenarioSection';
import { SEEDED_KEY, seedScenarioOnce } from '../common/seedScenarioOnce';

/** A phone has one logbook, so a scenario replaces it. That happens at launch, before `App` runs. */

const REQUESTED_KEY = 'requestedScenario';

async function resetDevice(services: AppServices): Promise<void> {
  const database = await openDatabase({ ...services, getIsPro: () => true });
  await eraseLogbook(database);
  await database.close();
  await services.secureStorage.removeToken();
  await saveEntitlement(services.preferenceStorage, FREE_ENTITLEMENT);
  await services.preferenceStorage.removeItem(SEEDED_KEY);
}

/** Installs the scenario requested before the last reload, if any, and returns the current one. */
export async function loadScenario(services: AppServices): Promise<ScenarioName> {
  const { preferenceStorage } = services;
  const requested = (await preferenceStorage.getItem(REQUESTED_KEY)) as ScenarioName | null;
  if (requested !== null) {
    await resetDevice(services);
    if (requested !== 'empty') {
      await seedScenarioOnce(services, requested);
    }
    await preferenceStorage.removeItem(REQUESTED_KEY);
  }
  return ((await preferenceStorage.getItem(SEEDED_KEY)) as ScenarioName | null) ?? 'empty';
}

export function requestScenario({ preferenceStorage }: AppServices, scenario: ScenarioName): void {
  async function reloadWithScenario(): Promise<void> {
    await preferenceStorage.setItem(REQUESTED_KEY, scenario);
    DevSettings.reload();
  }

  Alert.alert('Replace this logbook?', 'The scenario erases what is on this device.', [
    { text: 'Cancel', style: 'cancel' },
    { text: 'Replace', style: 'destructive', onPress: () => void reloadWithScenario() },
  ]);
}
