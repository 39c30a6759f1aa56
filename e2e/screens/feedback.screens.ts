import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';
import { clickButton, fillFields } from '../support/logbookActions';
import { openSamplePrintWithPhotos } from '../support/photos';

const READ_FAILURE = { scenario: 'empty', database: 'read-failure' } as const;

/** Stops the database worker from receiving statements, so that every later read stays pending. */
function suspendDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

/** Makes every later statement fail before it reaches the database worker. */
function disconnectDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('Worker.postMessage is disabled.');
    };
  });
}

describeScreens('loading', [
  {
    name: 'list',
    path: '/',
    query: { scenario: 'empty' },
    prepare: async page => {
      await page.getByText('Add printer').waitFor();
      await suspendDatabase(page);
      await page.getByRole('tab', { name: 'Spools' }).click();
      await page.getByRole('progressbar', { name: 'Loading' }).locator('div').first().waitFor();
    },
    readyText: 'Archived',
  },
]);

describeScreens('read-error', [
  { name: 'spools', path: '/spools', query: READ_FAILURE, readyText: 'Retry' },
  { name: 'printers', path: '/printers', query: READ_FAILURE, readyText: 'Retry' },
  { name: 'projects', path: '/projects', query: READ_FAILURE, readyText: 'Retry' },
  { name: 'statistics', path: '/statistics', query: READ_FAILURE, readyText: 'Retry' },
  { name: 'editor', path: '/prints/edit', query: READ_FAILURE, readyText: 'Retry' },
  {
    name: 'picker',
    path: '/to-dos/edit',
    query: { scenario: 'empty' },
    prepare: async page => {
      await page.getByText('Estimate for one piece').waitFor();
      await disconnectDatabase(page);
      await clickButton(page, 'Project: None');
    },
    readyText: 'Retry',
  },
]);

describeScreens('deleted', [
  {
    name: 'spool',
    path: '/spools/unknown',
    query: { scenario: 'empty' },
    readyText: 'no longer exists',
  },
  {
    name: 'editor',
    path: '/to-dos/edit/unknown',
    query: { scenario: 'empty' },
    readyText: 'no longer exists',
  },
]);

describeScreens('save-error', [
  {
    name: 'invalid',
    path: '/printers/edit',
    query: { scenario: 'empty' },
    prepare: async page => {
      await fillFields(page, { Name: 'MK4S', 'Average power while printing': '-5' });
      await fillFields(page, { Name: '' });
      await page.keyboard.press('Tab');
    },
    readyText: 'Save',
  },
  {
    name: 'write-failure',
    path: '/projects/edit',
    query: { scenario: 'empty', database: 'write-failure' },
    prepare: async page => {
      await fillFields(page, { Name: 'Spring market' });
      await clickButton(page, 'Save');
    },
    readyText: 'Retry',
  },
  {
    name: 'discard',
    path: '/projects/edit',
    query: { scenario: 'empty' },
    prepare: async page => {
      await fillFields(page, { Name: 'Spring market' });
      await clickButton(page, 'Cancel');
    },
    readyText: 'Discard',
  },
]);

describeScreens('toast', [
  {
    name: 'undo',
    path: '/prints',
    prepare: async page => {
      await openSamplePrintWithPhotos(page);
      await clickButton(page, 'More actions');
      await clickButton(page, 'Delete');
      await page.getByText(/^Delete “/).waitFor();
      await clickButton(page, 'Delete');
    },
    readyText: 'Undo',
  },
]);
