// Must come first: it defines the crypto.getRandomValues that record ids need.
import 'react-native-get-random-values';
import { Suspense, use, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';
import { unavailableBilling } from '@/services/unavailableBilling';
import { name as appName } from '../../app.json';
import { createDeveloperScreen } from '../common/developer/createDeveloperScreen';
import { installStandIns } from '../common/standIns';
import { API_PORT } from '../tools/ports';
import { loadScenario, requestScenario } from './scenarios';

// Android reaches this address after `adb reverse`; see docs/releasing.md.
const apiBaseUrl = `http://localhost:${API_PORT}`;

const { services, standIns } = installStandIns(
  createNativeServices({ billing: unavailableBilling, apiBaseUrl }),
);

const developerScreen = loadScenario(services).then(currentScenario =>
  createDeveloperScreen({
    standIns,
    currentScenario,
    openScenario: scenario => requestScenario(services, scenario),
  }),
);

function DevelopmentApp(): ReactNode {
  return <App services={services} extraScreen={use(developerScreen)} />;
}

AppRegistry.registerComponent(appName, () => () => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
