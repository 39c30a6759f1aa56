import type { Page } from '@playwright/test';
import { chooseFile, downloadFile } from './support/files';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

async function addTodoDue(page: Page, dayName: string) {
  await openPreview(page, '/to-dos/edit');
  await fillFields(page, { Title: 'Dice tower' });
  await clickButton(page, /^Due/);
  await clickButton(page, dayName);
  await saveEditor(page);
}

async function logPrint(page: Page) {
  await addPrinterAndSpool(page);
  await openPreview(page, '/prints/edit');
  await fillFields(page, { Name: 'Vase', 'Print time, hours': '1', 'Grams of Orange': '50' });
  await saveEditor(page);
}

test.describe('in Los Angeles, on the evening of 28 February, when it is March in UTC', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(({ page }) => page.clock.install({ time: '2027-02-28T23:00:00-08:00' }));

  test('a to-do due on 1 March is due on 1 March in Auckland too', async ({ page, browser }) => {
    await addTodoDue(page, 'Tomorrow');
    await openPreview(page, '/settings/backup');
    const backup = await downloadFile(page, 'Export backup');

    const aucklandPage = await browser.newPage({ timezoneId: 'Pacific/Auckland' });
    await openPreview(aucklandPage, '/settings/backup');
    await chooseFile(aucklandPage, 'Restore a backup', backup);
    await clickButton(aucklandPage, 'Restore');
    await aucklandPage.getByText('Backup restored').waitFor();
    await openPreview(aucklandPage, '/to-dos');
    await clickButton(aucklandPage, /^Dice tower/);

    await expect(aucklandPage.getByText(/Due 1 Mar\b/)).toBeVisible();
    await aucklandPage.close();
  });

  test('the calendar picks a day of another year', async ({ page }) => {
    await openPreview(page, '/to-dos/edit');
    await clickButton(page, /^Due/);

    await clickButton(page, /^February 2027/);
    await page.getByRole('radio', { name: '2029' }).click();
    await clickButton(page, 'Next month');
    await page.getByText('15', { exact: true }).click();

    await expect(page.getByRole('button', { name: 'Due date: 15 Mar 2029' })).toBeVisible();
  });

  test('a to-do due today becomes overdue at local midnight, without a reload', async ({
    page,
  }) => {
    await addTodoDue(page, 'Today');
    await openPreview(page, '/to-dos');
    await expect(page.getByText('Due today')).toBeVisible();

    await page.clock.fastForward('01:00:00');

    await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
    await expect(page.getByText('1 day late')).toBeVisible();
  });

  test('Home starts a new month at local midnight, without a reload', async ({ page }) => {
    await logPrint(page);
    await openPreview(page, '/');
    await expect(page.getByRole('button', { name: 'Prints: 1' })).toBeVisible();

    await page.clock.fastForward('01:00:00');

    await expect(page.getByRole('button', { name: 'Prints: 0' })).toBeVisible();
  });
});
