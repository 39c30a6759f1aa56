import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

function openPrinter(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).click();
}

describeScreens('printers', [
  { name: 'list', path: '/printers', readyText: 'Original Prusa' },
  {
    name: 'list-empty',
    path: '/printers',
    query: { scenario: 'empty' },
    readyText: 'No printers yet',
  },
  {
    name: 'detail',
    path: '/printers',
    prepare: page => openPrinter(page, /^Voron/),
    readyText: 'Job history',
  },
  {
    name: 'detail-free',
    path: '/printers',
    query: { scenario: 'free-limit' },
    prepare: page => openPrinter(page, /^MK4S/),
    readyText: 'Pro shows the full history',
  },
  { name: 'editor', path: '/printers/edit', readyText: 'Average power while printing' },
  {
    name: 'maintenance-editor',
    path: '/printers',
    prepare: async page => {
      await openPrinter(page, /^MK4S/);
      await page.getByRole('button', { name: 'Log maintenance' }).click();
    },
    readyText: 'Printer hours',
  },
]);
