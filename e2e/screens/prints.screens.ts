import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openPrint(page: Page, outcome = 'Success') {
  await pressButton(page, new RegExp(` min ?${outcome}`));
}

async function duplicatePrint(page: Page) {
  await openPrint(page);
  await pressButton(page, 'Duplicate as new print');
}

describeScreens('prints', [
  { name: 'list', path: '/prints', readyText: 'Success' },
  { name: 'empty', path: '/prints', query: { scenario: 'empty' }, readyText: 'No prints yet' },
  {
    name: 'error',
    path: '/prints',
    query: { database: 'read-failure' },
    readyText: 'Couldn’t load this',
  },
  {
    name: 'no-results',
    path: '/prints?outcome=failed&material=PLA',
    prepare: page => page.getByRole('searchbox').fill('teapot'),
    readyText: 'No prints match',
  },
  {
    name: 'spool-filter',
    path: '/prints',
    prepare: page => pressButton(page, 'Spool'),
    readyText: /· #1( |$)/,
  },
  { name: 'detail', path: '/prints', prepare: openPrint, readyText: 'Suggested price' },
  {
    name: 'detail-failed',
    path: '/prints?outcome=failed',
    prepare: page => openPrint(page, 'Failed'),
    readyText: 'Suggested price',
  },
  { name: 'detail-deleted', path: '/prints/unknown', readyText: 'This print no longer exists' },
  {
    name: 'delete',
    path: '/prints',
    prepare: async page => {
      await openPrint(page);
      await pressButton(page, 'More actions');
      await pressButton(page, 'Delete');
    },
    readyText: /^Delete “/,
  },
  {
    name: 'editor-first',
    path: '/prints/edit',
    query: { scenario: 'empty' },
    readyText: 'sell for',
  },
  { name: 'editor-duplicate', path: '/prints', prepare: duplicatePrint, readyText: 'after this' },
  {
    name: 'editor-failed',
    path: '/prints',
    prepare: async page => {
      await duplicatePrint(page);
      await page.getByRole('radio', { name: 'Failed' }).click();
      await page.getByLabel('Stopped at').fill('25');
      await page.getByRole('textbox', { name: 'What went wrong' }).fill('The corners lifted.');
    },
    readyText: 'Stopped at',
  },
  {
    name: 'editor-settings',
    path: '/prints/edit',
    prepare: page => page.getByText('Labour is charged').scrollIntoViewIfNeeded(),
    readyText: 'Infill',
  },
  {
    name: 'editor-breakdown',
    path: '/prints',
    prepare: async page => {
      await duplicatePrint(page);
      await pressButton(page, /^Cost .*sell for/);
    },
    readyText: 'Cost breakdown',
  },
  {
    name: 'editor-date',
    path: '/prints/edit',
    prepare: page => pressButton(page, /^Started/),
    readyText: 'Done',
  },
  {
    name: 'editor-year',
    path: '/prints/edit',
    prepare: async page => {
      await pressButton(page, /^Started/);
      await pressButton(page, /change year$/);
    },
    readyText: 'Done',
  },
  {
    name: 'editor-time',
    path: '/prints/edit',
    // Before noon the thin hand crosses a number, and axe takes it for that number's background.
    time: '2027-01-10T15:30:00',
    prepare: async page => {
      await pressButton(page, /^Started/);
      await page.getByRole('radio', { name: /^\d\d:\d\d$/ }).click();
    },
    readyText: 'Done',
  },
  {
    name: 'editor-shortage',
    path: '/prints',
    prepare: async page => {
      await duplicatePrint(page);
      await page
        .getByLabel(/^Grams of/)
        .first()
        .fill('4000');
      await pressButton(page, 'Save');
    },
    readyText: 'Fix the grams',
  },
]);
