import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

async function openSpool(page: Page) {
  await page.getByPlaceholder('Search brand').fill('forest');
  await page.getByRole('button', { name: /^Forest Green/ }).click();
}

describeScreens('spools', [
  { name: 'list', path: '/spools', readyText: 'in stock' },
  { name: 'list-low', path: '/spools?tab=low', readyText: 'Signal Orange' },
  {
    name: 'list-empty',
    path: '/spools',
    query: { scenario: 'empty' },
    readyText: 'No spools in stock',
  },
  {
    name: 'list-no-results',
    path: '/spools',
    prepare: page => page.getByPlaceholder('Search brand').fill('unobtainium'),
    readyText: 'No spools match',
  },
  {
    name: 'sort',
    path: '/spools',
    prepare: page => page.getByRole('button', { name: 'Sort spools' }).click(),
    readyText: 'Least left',
  },
  {
    name: 'detail',
    path: '/spools',
    prepare: openSpool,
    readyText: 'Remaining weight',
  },
  { name: 'editor', path: '/spools/edit', readyText: 'Weight and price' },
  {
    name: 'adjust-weight',
    path: '/spools',
    prepare: async page => {
      await openSpool(page);
      await page.getByRole('button', { name: 'Adjust weight' }).click();
      await page.getByRole('textbox', { name: 'Empty spool' }).fill('216');
      await page.getByRole('textbox', { name: 'Scale reading' }).fill('616');
    },
    readyText: '400 g',
  },
  {
    name: 'delete-used',
    path: '/spools',
    prepare: async page => {
      await openSpool(page);
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Delete' }).click();
    },
    readyText: 'Delete anyway',
  },
]);
