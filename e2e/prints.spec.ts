import type { Page } from '@playwright/test';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function enterText(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** On a fresh install, logs two hours and 50 g, adding the printer and the spool on the way. */
async function logFirstPrint(page: Page) {
  await pressButton(page, 'Log your first print');
  await enterText(page, 'Name', 'Vase');

  await pressButton(page, 'Printer: Choose');
  await pressButton(page, 'New printer');
  await enterText(page, 'Average power while printing', '200');
  await enterText(page, 'Name', 'MK4S');
  await pressButton(page, 'Save');

  await pressButton(page, 'Spool: Choose');
  await pressButton(page, 'New spool');
  await enterText(page, 'Brand', 'Polymaker');
  await enterText(page, 'Colour hex', '#2E9E5B');
  await enterText(page, 'Colour name', 'Forest Green');
  await enterText(page, 'Spool price', '20');
  await pressButton(page, 'Save');

  await enterText(page, 'Grams of Forest Green', '50');
  await enterText(page, 'Print time, hours', '2');
}

async function savePrint(page: Page) {
  await pressButton(page, 'Save');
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

  await pressButton(page, /^Cost .*sell for/);
  await pressButton(page, 'Cost settings');
  await page.getByRole('textbox', { name: /^Electricity/ }).fill('0.30');
  await pressButton(page, 'Save');
  await expect(page.getByText('$1.12')).toBeVisible();
  await savePrint(page);

  await expect(page.getByLabel('Power: $0.12')).toBeVisible();
});

test('acceptance check 4: deleting a 50 g print returns the spool to 1000 g', async ({ page }) => {
  await openPreview(page, '/prints');
  await logFirstPrint(page);
  await savePrint(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await expect(page.getByText('50 g goes back to Forest Green.')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByText('No prints yet')).toBeVisible();

  await openPreview(page, '/spools');
  await expect(page.getByRole('button', { name: /Forest Green/ })).toContainText('1000 g');
});

test('a swipe reveals the actions of a print', async ({ page }) => {
  await openPreview(page, '/prints', { scenario: 'sample' });
  const row = await page
    .getByRole('button', { name: /Success/ })
    .first()
    .boundingBox();

  await page.mouse.move(row.x + 300, row.y + 40);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 40, { steps: 10 });
  await page.mouse.up();
  await pressButton(page, 'Edit');

  await expect(page.getByRole('heading', { name: 'Edit print' })).toBeVisible();
});

test('picking a day keeps the start time of a print', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 15, 9, 15));
  await openPreview(page, '/prints/edit');

  await pressButton(page, /^Started/);
  await page.getByTestId('react-native-paper-dates-day-2027-0-12').click();
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Started: 12 Jan, 09:15' })).toBeVisible();
});
