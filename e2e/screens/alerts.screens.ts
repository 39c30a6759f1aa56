import { describeScreens } from '../support/describeScreens';

describeScreens('alerts', [
  {
    name: 'home',
    path: '/',
    prepare: page => page.getByRole('button', { name: 'Notify me' }).scrollIntoViewIfNeeded(),
    readyText: 'Filament alerts',
  },
  { name: 'spool-rows', path: '/spools?tab=low', readyText: /Runs out in/ },
  { name: 'todo-rows', path: '/to-dos', readyText: /g short/ },
]);
