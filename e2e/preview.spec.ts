import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openPreview(page, '/', { scenario: 'free-limit' });
  await page.getByRole('tab', { name: 'To-dos' }).click();
  await page.waitForURL('/to-dos');
});

test('the scenario survives navigation and a reload', async ({ page }) => {
  await page.reload();

  await expect(page.getByRole('button', { name: /^Dice tower/ })).toBeVisible();
});

test('entering the root address leaves the scenario', async ({ page }) => {
  await openPreview(page, '/');

  await expect(page.getByRole('button', { name: /Add printer/ })).toBeVisible();
});
