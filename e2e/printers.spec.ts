import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

test('acceptance check 1: a second printer opens the Upgrade sheet and is not created', async ({
  page,
}) => {
  await openPreview(page, '/printers', { scenario: 'empty' });
  await page.getByRole('button', { name: 'Add printer' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('MK4S');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add printer' }).click();

  await expect(page.getByText('Already have Pro? Sign in')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /mm nozzle/ })).toHaveCount(1);
});
