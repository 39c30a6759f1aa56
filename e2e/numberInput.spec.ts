import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

const POWER_LABEL = 'Average power while printing';

test('a digit typed at once after the focus moves is kept', async ({ page }) => {
  await page.clock.install({ time: '2027-01-15T12:00:00Z' });
  await openPreview(page, '/printers/edit');
  await page.getByRole('textbox', { name: 'Nozzle' }).focus();
  await page.clock.pauseAt('2027-01-15T13:00:00Z');

  await page.keyboard.press('Tab');
  await page.keyboard.type('1');
  await page.clock.runFor(100);
  await page.keyboard.type('25');

  await expect(page.getByRole('textbox', { name: POWER_LABEL })).toHaveValue('125');
});

test('typing after a click replaces the number', async ({ page }) => {
  await openPreview(page, '/printers/edit');

  await page.getByRole('textbox', { name: POWER_LABEL }).click();
  await page.keyboard.type('85');

  await expect(page.getByRole('textbox', { name: POWER_LABEL })).toHaveValue('85');
});
