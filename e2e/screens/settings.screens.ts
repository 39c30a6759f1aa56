import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

describeScreens('settings', [
  { name: 'more-pro', path: '/more', readyText: 'a kWh' },
  { name: 'more-free', path: '/more', query: { scenario: 'free-limit' }, readyText: '25 of 25' },
  { name: 'pro', path: '/settings', readyText: 'a kWh' },
  { name: 'free', path: '/settings', query: { scenario: 'free-limit' }, readyText: '25 of 25' },
  {
    name: 'delete-all',
    path: '/settings',
    prepare: page => pressButton(page, 'Delete all data'),
    readyText: 'Delete everything',
  },
  { name: 'costs', path: '/settings/costs', readyText: 'sells for' },
  {
    name: 'currencies',
    path: '/settings/costs',
    prepare: page => pressButton(page, 'Currency'),
    readyText: 'British Pound',
  },
  {
    name: 'currency-changed',
    path: '/settings/costs',
    prepare: async page => {
      await pressButton(page, 'Currency');
      await pressButton(page, 'British Pound');
    },
    readyText: 'Amounts aren’t converted',
  },
  { name: 'developer', path: '/extra', readyText: 'Scenarios' },
]);

describeScreens('upgrade', [
  {
    name: 'at-limit',
    path: '/',
    query: { scenario: 'free-limit' },
    prepare: page => pressButton(page, 'Log print'),
    readyText: 'Get Pro for',
  },
  {
    name: 'store-error',
    path: '/',
    query: { scenario: 'free-limit', billing: 'failure' },
    prepare: async page => {
      await pressButton(page, 'Log print');
      await pressButton(page, 'Get Pro for');
    },
    readyText: 'The store couldn’t complete the purchase',
  },
  {
    name: 'unavailable',
    path: '/settings',
    query: { scenario: 'empty', billing: 'unavailable' },
    prepare: page => pressButton(page, 'Upgrade to Pro'),
    readyText: 'Purchases are unavailable here',
  },
]);
