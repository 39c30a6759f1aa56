import { saveThemeMode } from '@/store/appearanceStore';
import { parseApiBaseUrl } from '@/utils/apiBaseUrl';
import { createDesktopServices } from '../../desktop/services/createDesktopServices';
import { startApp } from '../../desktop/startup/startApp';
import { seedScenarioOnce } from '../common/seedScenarioOnce';
import { installStandIns } from '../common/standIns';
import { applySwitches } from './applySwitches';
import { loadPreviewOptions } from './previewOptions';

const options = loadPreviewOptions();
const namespace = `preview-${options.scenario}-${options.device}`;

void startApp(namespace, async () => {
  const apiBaseUrl = parseApiBaseUrl(process.env.API_BASE_URL);
  const { services, standIns } = installStandIns(createDesktopServices({ namespace, apiBaseUrl }));

  // Further devices start as fresh installs, so that sync is what fills them.
  if (options.scenario !== 'empty' && options.device === 1) {
    await seedScenarioOnce(services, options.scenario);
  }
  if (options.theme) {
    await saveThemeMode(services.preferenceStorage, options.theme);
  }
  applySwitches(standIns, options);

  const { createDeveloperScreen } = await import('../common/developer/createDeveloperScreen');
  const extraScreen = createDeveloperScreen({
    standIns,
    currentScenario: options.scenario,
    openScenario: scenario => location.assign(`/?scenario=${scenario}&device=${options.device}`),
  });
  return { services, extraScreen };
});
