import type { Page } from '@playwright/test';
import { fillFields, saveEditor } from '../support/logbookActions';
import { expect, test } from '../support/test';

async function addTodo(page: Page) {
  await page.goto('/to-dos/edit');
  await fillFields(page, { Title: 'Dice tower' });
  await saveEditor(page);
}

test('the logbook opens after a reload with the network off', async ({ page, context }) => {
  await addTodo(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Dice tower' })).toBeVisible();
});

test('a second window waits, and takes over when the first closes', async ({ page, context }) => {
  await addTodo(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/to-dos');
  await expect(secondPage.getByText('Your logbook is open in another window')).toBeVisible();

  await page.close();

  await expect(secondPage.getByRole('button', { name: /^Dice tower/ })).toBeVisible();
});

test('a browser without OPFS gets an explanation', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(StorageManager.prototype, 'getDirectory'));

  await page.goto('/');

  await expect(page.getByText('This browser can’t store your logbook')).toBeVisible();
});

test('the app asks for persistent storage', async ({ page }) => {
  let requestCount = 0;
  await page.exposeFunction('countPersistRequest', () => (requestCount += 1));
  await page.addInitScript('navigator.storage.persist = () => countPersistRequest()');

  await page.goto('/');

  await expect.poll(() => requestCount).toBe(1);
});
