import { describeScreens } from '../support/describeScreens';

describeScreens('home', [
  { name: 'first-run', path: '/', query: { scenario: 'empty' }, readyText: 'Add printer' },
  { name: 'dashboard', path: '/', readyText: 'Running low' },
  { name: 'free', path: '/', query: { scenario: 'free-limit' }, readyText: 'Running low' },
  { name: 'large', path: '/', query: { scenario: 'usual' }, readyText: 'Running low' },
  {
    name: 'read-failure',
    path: '/',
    query: { scenario: 'empty', database: 'read-failure' },
    readyText: 'Retry',
  },
  {
    name: 'open-failure',
    path: '/',
    query: { scenario: 'empty', database: 'open-failure' },
    readyText: 'Couldn’t open your logbook',
  },
  {
    name: 'newer-version',
    path: '/',
    query: { scenario: 'empty', database: 'newer-version' },
    readyText: 'Update the app',
  },
]);
