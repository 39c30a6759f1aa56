import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';

function openProject(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

describeScreens('projects', [
  { name: 'list', path: '/projects', readyText: 'Spring market' },
  {
    name: 'list-empty',
    path: '/projects',
    query: { scenario: 'empty' },
    readyText: 'No projects yet',
  },
  {
    name: 'list-no-results',
    path: '/projects',
    prepare: page => page.getByRole('searchbox').fill('wedding'),
    readyText: 'No projects match',
  },
  {
    name: 'detail',
    path: '/projects',
    prepare: page => openProject(page, 'Spring market'),
    readyText: 'Coaster set × 5',
  },
  {
    name: 'detail-over-budget',
    path: '/projects',
    prepare: page => openProject(page, 'Workshop storage'),
    readyText: 'Gridfinity bins × 6',
  },
  {
    name: 'detail-new',
    path: '/projects/edit',
    prepare: async page => {
      await page
        .getByRole('textbox', { name: 'Name' })
        .fill('Stage props and costume parts for the community theatre’s summer production');
      await page.getByRole('button', { name: 'Save' }).click();
    },
    readyText: 'Nothing planned yet.',
  },
  { name: 'editor', path: '/projects/edit', readyText: 'Start date' },
  {
    name: 'editor-date-error',
    path: '/projects/edit',
    prepare: async page => {
      await page.getByRole('textbox', { name: 'Name' }).fill('Spring market');
      await page.getByRole('button', { name: 'Start date: None' }).click();
      await page.getByRole('button', { name: 'Tomorrow' }).click();
      await page.getByRole('button', { name: 'End date: None' }).click();
      await page.getByRole('button', { name: 'Yesterday' }).click();
    },
    readyText: 'Can’t be before the start date',
  },
]);
