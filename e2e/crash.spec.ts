import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { crashPage, waitForWithheldCommit, withholdCommitAfter } from './support/crash';
import { PROJECT_DIRECTORY } from './support/environment';
import { chooseFile, downloadFile } from './support/files';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

async function enterPrint(page: Page) {
  await openPreview(page, '/prints/edit');
  await fillFields(page, { Name: 'Vase', 'Grams of Orange': '50', 'Print time, hours': '2' });
}

async function startRestore(page: Page) {
  const buffer = readFileSync(join(PROJECT_DIRECTORY, 'test/fixtures/1.0.0/backup.zip'));
  await openPreview(page, '/settings/backup');
  await chooseFile(page, 'Restore a backup', { name: 'backup.zip', buffer });
  await clickButton(page, 'Restore');
}

async function exportLogbook(page: Page) {
  await openPreview(page, '/settings/backup');
  const file = await downloadFile(page, 'All data as JSON');
  return JSON.parse(file.buffer.toString());
}

test('a crash during a save stores neither the print nor its deduction', async ({ page }) => {
  await addPrinterAndSpool(page);
  await withholdCommitAfter(page, 'insert into printJobs');
  await enterPrint(page);
  await clickButton(page, 'Save');
  await waitForWithheldCommit(page);

  const logbook = await exportLogbook(await crashPage(page));

  expect(logbook).toMatchObject({ printJobs: [], spools: [{ remainingG: 1000 }] });
});

test('a crash just after a save keeps the print and its deduction', async ({ page }) => {
  await addPrinterAndSpool(page);
  await enterPrint(page);
  await saveEditor(page);

  const logbook = await exportLogbook(await crashPage(page));

  expect(logbook).toMatchObject({ printJobs: [{ name: 'Vase' }], spools: [{ remainingG: 950 }] });
});

test('a crash during a restore leaves the logbook as it was', async ({ page }) => {
  await addPrinterAndSpool(page);
  await withholdCommitAfter(page, 'insert or fail into printJobs');
  await startRestore(page);
  await waitForWithheldCommit(page);

  const logbook = await exportLogbook(await crashPage(page));

  expect(logbook).toMatchObject({ printJobs: [], photos: [], spools: [{ brand: 'Sunlu' }] });
});

test('a restore that crashed can be repeated', async ({ page }) => {
  await withholdCommitAfter(page, 'insert or fail into printJobs');
  await startRestore(page);
  await waitForWithheldCommit(page);
  const nextPage = await crashPage(page);

  await startRestore(nextPage);

  await expect(nextPage.getByText('Backup restored')).toBeVisible();
  expect(await exportLogbook(nextPage)).toMatchObject({
    spools: [{ remainingG: 850 }],
    photos: [{ width: 16 }],
  });
});

test('a migration that crashed runs again at the next start', async ({ page }) => {
  await withholdCommitAfter(page, 'create table');
  await page.goto('/');
  await waitForWithheldCommit(page);
  const nextPage = await crashPage(page);

  await addPrinterAndSpool(nextPage);

  expect(await exportLogbook(nextPage)).toMatchObject({ printers: [{ name: 'MK4S' }] });
});
