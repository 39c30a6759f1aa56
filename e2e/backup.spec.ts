import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { chooseFile, downloadFile } from './support/files';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

/** Returns the entries of a full backup, without the export's own date. */
async function exportBackupContent(page: Page) {
  const file = await downloadFile(page, 'Export backup');
  const { 'logbook.json': logbookBytes, ...photos } = unzipSync(file.buffer);
  const { exportedAt, ...logbook } = JSON.parse(strFromU8(logbookBytes));
  const encodedPhotos = Object.entries(photos).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  return { file, content: { logbook, encodedPhotos } };
}

test('export, delete all and two restores give the same data and photos once', async ({ page }) => {
  await openPreview(page, '/settings/backup', { scenario: 'sample' });
  const original = await exportBackupContent(page);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();

  await openPreview(page, '/settings/backup', { scenario: 'sample' });
  await chooseFile(page, 'Restore a backup', original.file);
  await expect(page.getByText('124 to add')).toBeVisible();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();

  await chooseFile(page, 'Restore a backup', original.file);
  await expect(page.getByText('Your logbook already has everything in it.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  expect(original.content.encodedPhotos).not.toEqual([]);
  expect((await exportBackupContent(page)).content).toEqual(original.content);
});

test('a spreadsheet’s spools appear in the spool list', async ({ page }) => {
  const text = 'Brand;Material;Colour;Weight;Left;Price\nSunlu;PETG;Teal;1 kg;640,5;14,50';
  await openPreview(page, '/spools/import');

  await chooseFile(page, 'Choose a file', { name: 'filament.csv', buffer: Buffer.from(text) });
  await page.getByRole('button', { name: 'Import 1 spool' }).click();
  await page.getByRole('button', { name: 'See spools' }).click();

  await expect(page.getByRole('button', { name: /Teal.*640\.5 g/ })).toBeVisible();
});
