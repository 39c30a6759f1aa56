import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

test('the sort sheet marks the current order for a screen reader', async ({ page }) => {
  await openPreview(page, '/spools', { scenario: 'empty' });

  await page.getByRole('button', { name: 'Sort spools' }).click();

  await expect(page.locator('[aria-current="true"]')).toHaveText('Recently used');
});

test('acceptance check 6: a spool adjusted to 140 g is in the Low tab and on Home', async ({
  page,
}) => {
  await openPreview(page, '/spools', { scenario: 'empty' });
  await page.getByRole('button', { name: 'Add spool' }).click();
  await page.getByRole('textbox', { name: 'Brand' }).fill('Sunlu');
  await page.getByRole('radio', { name: 'Orange' }).click();
  await page.getByRole('textbox', { name: 'Spool price' }).fill('20');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Adjust weight' }).click();
  await page.getByRole('textbox', { name: 'Filament weight' }).fill('140');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Low 1' }).click();
  await expect(page.getByRole('button', { name: /^Orange/ })).toContainText('140 g');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'Running low' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Orange/ })).toContainText('140 g');
});
