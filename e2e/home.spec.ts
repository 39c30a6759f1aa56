import type { Page } from '@playwright/test';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

async function saveNewPrint(page: Page, outcome: string) {
  await fillFields(page, { Name: 'Benchy', 'Print time, hours': '1' });
  await page
    .getByRole('textbox', { name: /^Grams of/ })
    .first()
    .fill('15');
  await page.getByRole('radio', { name: outcome }).click();
  await saveEditor(page);
  await clickButton(page, 'Back');
}

async function logPrint(page: Page, outcome: string) {
  await page.getByRole('button', { name: 'Log print' }).click();
  await saveNewPrint(page, outcome);
}

test('acceptance check 5: 3 successes, 1 failure and 1 partial print show 60%', async ({
  page,
}) => {
  await openPreview(page, '/', { scenario: 'empty' });
  await addPrinterAndSpool(page);
  await openPreview(page, '/', { scenario: 'empty' });

  await logPrint(page, 'Success');
  await logPrint(page, 'Success');
  await logPrint(page, 'Success');
  await logPrint(page, 'Failed');
  await logPrint(page, 'Partial');

  await expect(page.getByRole('button', { name: /^Success rate/ })).toContainText('60%');
});

test('acceptance check 9: a purchase at 25 prints saves print 26 and shows all maintenance', async ({
  page,
}) => {
  await openPreview(page, '/', { scenario: 'free-limit' });

  await page.getByRole('button', { name: 'Log print' }).click();
  await page.getByRole('button', { name: /^Get Pro for/ }).click();
  await saveNewPrint(page, 'Success');
  await page.reload();
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Printers/ }).click();
  await page.getByRole('button', { name: /mm nozzle/ }).click();

  await expect(page.getByText('26', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /at [\d.]+ h/ })).toHaveCount(5);
});
