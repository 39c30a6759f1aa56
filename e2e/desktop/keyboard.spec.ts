import type { Page } from '@playwright/test';
import { addPrinterAndSpool } from '../support/logbookActions';
import { expect, test } from '../support/test';

async function pressTabUntilFocused(page: Page, fieldName: string) {
  const field = page.getByRole('textbox', { name: fieldName, exact: true });
  await field.waitFor();
  while (!(await field.evaluate(element => element === document.activeElement))) {
    await page.keyboard.press('Tab');
  }
}

async function typeInField(page: Page, fieldName: string, text: string) {
  await pressTabUntilFocused(page, fieldName);
  await page.keyboard.type(text);
}

async function openList(page: Page, path: string, title: string) {
  await page.goto(path);
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
}

async function startTodoDraft(page: Page) {
  await openList(page, '/to-dos', 'To-dos');
  await page.keyboard.press('n');
  await typeInField(page, 'Title', 'Spinning top');
}

test('a print is logged by keyboard alone, and is there after an offline reload', async ({
  page,
  context,
}) => {
  await addPrinterAndSpool(page);
  await openList(page, '/prints', 'Prints');

  await page.keyboard.press('n');
  await typeInField(page, 'Name', 'Spiral planter');
  await typeInField(page, 'Print time, hours', '2');
  await typeInField(page, 'Grams of Orange', '50');
  await page.keyboard.press('ControlOrMeta+s');
  await page.getByRole('heading', { name: 'Spiral planter' }).waitFor();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Spiral planter' })).toBeVisible();
});

test('the slash key focuses the search field', async ({ page }) => {
  await startTodoDraft(page);
  await page.keyboard.press('ControlOrMeta+Enter');
  await page.getByRole('searchbox').waitFor();
  await page.getByRole('heading', { name: 'Spinning top' }).waitFor();

  await page.keyboard.press('/');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('Escape asks before it discards a draft, and a second Escape keeps the draft', async ({
  page,
}) => {
  await startTodoDraft(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Spinning top');
});

test('closing the window with a draft asks first', async ({ page }) => {
  await startTodoDraft(page);

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('Escape closes a sheet, and leaves the editor under it open', async ({ page }) => {
  await page.goto('/to-dos/edit');
  await page.getByRole('button', { name: 'Project: None' }).click();
  await page.getByRole('dialog', { name: 'Choose a project' }).waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog', { name: 'Choose a project' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});
