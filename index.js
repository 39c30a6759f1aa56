// Must come first: it defines the crypto.getRandomValues that record ids need.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/services/native/createNativeServices';
import { unavailableBilling } from '@/services/unavailableBilling';
import { parseApiBaseUrl } from '@/utils/apiBaseUrl';
import { name as appName } from './app.json';

const services = createNativeServices({
  billing: unavailableBilling,
  // Babel replaces this expression with the value of API_BASE_URL at build time.
  apiBaseUrl: parseApiBaseUrl(process.env.API_BASE_URL),
});

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
