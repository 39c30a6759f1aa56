import type { Page } from '@playwright/test';
import { clickButton, fillFields, swipeLeft } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

/** On a fresh install, logs two hours and 50 g, adding the printer and the spool on the way. */
async function logFirstPrint(page: Page) {
  await clickButton(page, 'Log your first print');
  await fillFields(page, { Name: 'Vase' });

  await clickButton(page, 'Printer: Choose');
  await clickButton(page, 'New printer');
  await fillFields(page, { 'Average power while printing': '200', Name: 'MK4S' });
  await clickButton(page, 'Save');

  await clickButton(page, 'Spool: Choose');
  await clickButton(page, 'New spool');
  await fillFields(page, {
    Brand: 'Polymaker',
    'Colour hex': '#2E9E5B',
    'Colour name': 'Forest Green',
    'Spool price': '20',
  });
  await clickButton(page, 'Save');

  await fillFields(page, { 'Grams of Forest Green': '50', 'Print time, hours': '2' });
}

async function savePrint(page: Page) {
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Vase' })).toBeVisible();
}

test('acceptance check 2: a 50 g print leaves 950 g and costs 1.00 in filament', async ({
  page,
}) => {
  await openPreview(page, '/prints');

  await logFirstPrint(page);
  await savePrint(page);

  await expect(page.getByLabel('Filament: $1.00')).toBeVisible();
  await openPreview(page, '/spools');
  await expect(page.getByRole('button', { name: /Forest Green/ })).toContainText('950 g');
});

test('acceptance check 3: two hours at 200 W and 0.30 a kWh cost 0.12 in power', async ({
  page,
}) => {
  await openPreview(page, '/prints');
  await logFirstPrint(page);

  await clickButton(page, /^Cost .*sell for/);
  await clickButton(page, 'Cost settings');
  await page.getByRole('textbox', { name: /^Electricity/ }).fill('0.30');
  await clickButton(page, 'Save');
  await expect(page.getByText('$1.12')).toBeVisible();
  await savePrint(page);

  await expect(page.getByLabel('Power: $0.12')).toBeVisible();
});

test('acceptance check 4: deleting a 50 g print returns the spool to 1000 g', async ({ page }) => {
  await openPreview(page, '/prints');
  await logFirstPrint(page);
  await savePrint(page);

  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await expect(page.getByText('50 g goes back to Forest Green.')).toBeVisible();
  await clickButton(page, 'Delete');
  await expect(page.getByText('No prints yet')).toBeVisible();

  await openPreview(page, '/spools');
  await expect(page.getByRole('button', { name: /Forest Green/ })).toContainText('1000 g');
});

test('a swipe reveals the actions of a print', async ({ page }) => {
  await openPreview(page, '/prints', { scenario: 'sample' });

  await swipeLeft(page, page.getByRole('button', { name: /Success/ }).first());
  await clickButton(page, 'Duplicate');

  await expect(page.getByRole('heading', { name: 'Log print' })).toBeVisible();
});

test('Add spool leaves the focus in the grams of the new row', async ({ page }) => {
  await openPreview(page, '/prints/edit', { scenario: 'sample' });

  await clickButton(page, 'Add spool');
  await clickButton(page, /^Lemon/);

  await expect(page.getByRole('textbox', { name: 'Grams of Lemon' })).toBeFocused();
  await expect(page.getByText('Fill this in', { exact: true })).toBeHidden();
});

test('picking a day keeps the start time of a print', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 15, 9, 15));
  await openPreview(page, '/prints/edit');

  await clickButton(page, /^Started/);
  await page.getByRole('radio', { name: 'Tuesday 12 January 2027' }).click();
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Started: 12 Jan, 09:15' })).toBeVisible();
});
