import type { Page } from '@playwright/test';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from './support/environment';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

const PRINTER_PATH = /\/printers\/[\da-f-]{36}$/;

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function openPrinter(page: Page) {
  await openPreview(page, '/printers', { scenario: 'free-limit' });
  await page.getByRole('button', { name: /mm nozzle/ }).click();
  await expect(page).toHaveURL(PRINTER_PATH);
}

async function startDraft(page: Page) {
  await openPreview(page, '/printers', { scenario: 'empty' });
  await page.getByRole('button', { name: 'Add printer' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Voron');
}

test.describe('on a phone', () => {
  test('Back retraces the tabs', async ({ page }) => {
    await openPreview(page, '/', { scenario: 'empty' });
    await page.getByRole('tab', { name: 'Prints' }).click();
    await page.getByRole('tab', { name: 'Spools' }).click();
    await expect(page).toHaveURL('/spools');

    await page.goBack();

    await expect(page.getByRole('tab', { name: 'Prints', selected: true })).toBeVisible();
  });

  test('a detail’s address survives a reload', async ({ page }) => {
    await openPrinter(page);

    await page.reload();

    await expect(page.getByRole('button', { name: 'Edit printer' })).toBeVisible();
  });

  test('Forward reopens the detail that Back closed', async ({ page }) => {
    await openPrinter(page);
    await page.goBack();
    await expect(getHeading(page, 'Printers')).toBeVisible();

    await page.goForward();

    await expect(page.getByRole('button', { name: 'Edit printer' })).toBeVisible();
  });

  test('Back returns from a filtered list to the detail that opened it', async ({ page }) => {
    await openPrinter(page);
    await page.getByRole('button', { name: 'See all prints' }).click();
    await expect(page).toHaveURL(/\/prints\?printerId=/);

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page).toHaveURL(PRINTER_PATH);
  });

  test('Tab does not reach the screens and the tab bar under a detail', async ({ page }) => {
    await openPreview(page, '/spools', { scenario: 'sample' });
    await page.getByRole('button', { name: /#1(?!\d)/ }).click();
    await page.getByRole('button', { name: 'Back' }).focus();

    await page.keyboard.press('Shift+Tab');

    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  });

  test('Back returns to the scroll position of a list', async ({ page }) => {
    await openPreview(page, '/prints', { scenario: 'usual' });
    const rows = page.getByRole('button', { name: /Success/ });
    await rows.first().hover();
    await page.mouse.wheel(0, 1500);
    await expect(page.getByPlaceholder('Search prints')).not.toBeInViewport();
    await page.mouse.click(200, 400);

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getHeading(page, 'Prints')).toBeVisible();
    await expect(page.getByPlaceholder('Search prints')).not.toBeInViewport();
  });

  test('Back asks before it discards a draft', async ({ page }) => {
    await startDraft(page);

    await page.goBack();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await expect(page).toHaveURL('/printers/edit');
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Voron');
  });

  test('Back skips the editor of a record that was saved', async ({ page }) => {
    await startDraft(page);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page).toHaveURL(PRINTER_PATH);

    await page.goBack();

    await expect(getHeading(page, 'Printers')).toBeVisible();
  });

  test('widening the window keeps a draft', async ({ page }) => {
    await startDraft(page);

    await page.setViewportSize(DESKTOP_VIEWPORT);

    await expect(page.getByRole('dialog').getByRole('textbox', { name: 'Name' })).toHaveValue(
      'Voron',
    );
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('Back retraces the sidebar to the selected record', async ({ page }) => {
    await openPrinter(page);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('tab', { name: 'Spools' }).click();
    await expect(page).toHaveURL('/spools');

    await page.goBack();
    await expect(getHeading(page, 'Settings')).toBeVisible();
    await page.goBack();

    await expect(page.getByRole('button', { name: 'Edit printer' })).toBeVisible();
  });

  test('narrowing the window keeps the selection', async ({ page }) => {
    await openPrinter(page);

    await page.setViewportSize(PHONE_VIEWPORT);

    await expect(getHeading(page, 'Printers')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Edit printer' })).toBeVisible();
  });

  test('Tab goes straight into a dialog that the keyboard opened', async ({ page }) => {
    await openPreview(page, '/settings', { scenario: 'empty' });
    await page.getByRole('button', { name: /^Cost settings/ }).press('Enter');
    await page.getByRole('button', { name: 'Save' }).waitFor();

    await page.keyboard.press('Tab');

    await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  });

  test('Tab visits the rows of a list from top to bottom after they were reordered', async ({
    page,
  }) => {
    await openPreview(page, '/spools', { scenario: 'sample' });
    await page.getByRole('button', { name: /^Sort/ }).click();
    await page.getByRole('button', { name: /number/i }).click();
    await page.getByRole('button', { name: /#1(?!\d)/ }).focus();

    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: /#2(?!\d)/ })).toBeFocused();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: /#3(?!\d)/ })).toBeFocused();
  });

  test('closing an editor returns the focus to the button that opened it', async ({ page }) => {
    await openPreview(page, '/printers');
    const addButton = page.getByRole('button', { name: 'Add printer' }).first();
    await addButton.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(addButton).toBeFocused();
  });

  test('Enter in a one-line field saves the editor', async ({ page }) => {
    await openPreview(page, '/printers/edit');

    await page.getByRole('textbox', { name: 'Name' }).fill('MK4S');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: 'MK4S' })).toBeVisible();
  });

  test('Escape closes the editor that N opened', async ({ page }) => {
    await openPreview(page, '/prints', { scenario: 'empty' });
    await page.keyboard.press('n');
    await page.getByRole('button', { name: 'Save' }).waitFor();

    await page.keyboard.press('Escape');

    await expect(page).toHaveURL('/prints');
  });
});

test('a section from the sidebar becomes a tab when the window narrows', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, '/', { scenario: 'empty' });
  await page.getByRole('tab', { name: 'Printers' }).click();
  await page.getByRole('tab', { name: 'Spools' }).click();

  await page.setViewportSize(PHONE_VIEWPORT);

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
  await expect(getHeading(page, 'Spools')).toBeVisible();
  await expect(page).toHaveURL('/spools');
});
