import type { Page } from '@playwright/test';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

async function logProjectPrint(page: Page, name: string, grams: string) {
  await clickButton(page, 'Log print');
  await fillFields(page, { Name: name, 'Print time, hours': '1', 'Grams of Orange': grams });
  await saveEditor(page);
  await clickButton(page, 'Back');
}

test('acceptance check 7: prints costing 4 and 7 show as 11 of 10, over budget', async ({
  page,
}) => {
  await addPrinterAndSpool(page);
  await openPreview(page, '/projects/edit');
  await fillFields(page, { Name: 'Spring market', Budget: '10' });
  await saveEditor(page);

  await logProjectPrint(page, 'Spiral planter', '200');
  await logProjectPrint(page, 'Seed tray', '350');

  await expect(page.getByText('$11.00 of $10.00').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Over budget').filter({ visible: true })).toBeVisible();
});

test('acceptance check 11: an end date before the start date disables Save', async ({ page }) => {
  await openPreview(page, '/projects/edit');
  await fillFields(page, { Name: 'Spring market' });

  await clickButton(page, 'Start date: None');
  await clickButton(page, 'Tomorrow');
  await clickButton(page, 'End date: None');
  await clickButton(page, 'Today');

  await expect(page.getByText('Can’t be before the start date', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
});
