import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

const path = '/statistics';

function choose(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate(heading => heading.scrollIntoView());
}

describeScreens('statistics', [
  { name: 'overview', path, readyText: 'Prints by month' },
  {
    name: 'cost-by-month',
    path,
    prepare: async page => {
      await choose(page, '12 months');
      await choose(page, /^Cost:/);
    },
    readyText: 'Cost by month',
  },
  {
    name: 'filament-by-week',
    path,
    prepare: async page => {
      await choose(page, 'This month');
      await choose(page, /^Filament:/);
    },
    readyText: /Filament by week|No prints in this period/,
  },
  {
    name: 'materials-and-printers',
    path,
    prepare: page => scrollToHeading(page, 'Filament by material'),
    readyText: 'Cost an hour',
  },
  {
    name: 'failures-and-income',
    path,
    prepare: page => scrollToHeading(page, 'What failures cost'),
    readyText: 'Still unpaid',
  },
  { name: 'empty', path, query: { scenario: 'empty' }, readyText: 'No statistics yet' },
]);
