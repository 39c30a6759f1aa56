import { Alert, DevSettings } from 'react-native';
import { getLimitUsage } from '@/database/limits';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter } from '../../../test/factories';
import type { ScenarioName } from '../../common/developer/ScenarioSection';
import { loadScenario, requestScenario } from '../scenarios';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({ default: { reload() {} } }));

/** Confirms the request, and runs the launch that follows its reload. */
async function switchScenario(services: TestServices, scenario: ScenarioName) {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, [, replace]) => replace.onPress());
  const reload = new Promise(resolve =>
    jest.spyOn(DevSettings, 'reload').mockImplementation(resolve),
  );
  requestScenario(services, scenario);
  await reload;
  return loadScenario(services);
}

async function countRecords(services: TestServices) {
  return getLimitUsage(await openTestDatabase(services));
}

it('keeps the logbook at an ordinary launch', async () => {
  const services = createTestServices();
  await seedPrinter(await openTestDatabase(services));

  await loadScenario(services);

  expect(await countRecords(services)).toMatchObject({ printer: 1 });
});

it('replaces the logbook with the requested scenario', async () => {
  const services = createTestServices();
  await seedPrinter(await openTestDatabase(services));

  await switchScenario(services, 'free-limit');

  expect(await countRecords(services)).toMatchObject({ printer: 1, printJob: 25 });
});

it('remembers the scenario at the next launch', async () => {
  const services = createTestServices();
  await switchScenario(services, 'free-limit');

  expect(await loadScenario(services)).toBe('free-limit');
});
