import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { PREVIEW_URL } from './support/environment';
import { downloadFile } from './support/files';
import { addPrinterAndSpool, clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { addPhotoFile } from './support/photos';
import { expect, test } from './support/test';

const VASE_FIELDS = { Name: 'Vase', 'Print time, hours': '2', 'Grams of Orange': '50' };

async function followFirstRunPrompts(page: Page) {
  await clickButton(page, /^Add printer/);
  await fillFields(page, { Name: 'MK4S' });
  await saveEditor(page);
  await clickButton(page, 'Back');

  await clickButton(page, /^Add spool/);
  await fillFields(page, { Brand: 'Sunlu', 'Spool price': '20' });
  await page.getByRole('radio', { name: 'Orange' }).click();
  await saveEditor(page);
  await clickButton(page, 'Back');

  await clickButton(page, /^Log print/);
  await fillFields(page, VASE_FIELDS);
  await saveEditor(page);
}

async function addRecord(page: Page, editorPath: string, values: Record<string, string>) {
  await openPreview(page, editorPath);
  await fillFields(page, values);
  await saveEditor(page);
}

async function useFreeFeatures(page: Page) {
  const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'orange' } });

  await addPrinterAndSpool(page);
  await clickButton(page, 'Adjust weight');
  await fillFields(page, { 'Filament weight': '140' });
  await saveEditor(page);

  await addRecord(page, '/projects/edit', { Name: 'Spring market' });
  await addRecord(page, '/to-dos/edit', { Title: 'Vase', Recipient: 'Chess club' });
  await clickButton(page, 'Start print');
  await fillFields(page, VASE_FIELDS);
  await addPhotoFile(page, 'vase.jpg', await photo.jpeg().toBuffer());
  await saveEditor(page);

  await openPreview(page, '/printers');
  await clickButton(page, /^MK4S/);
  await clickButton(page, 'Log maintenance');
  await saveEditor(page);

  await openPreview(page, '/printers');
  await clickButton(page, 'Add printer');
  await page.getByRole('button', { name: /^Get Pro/ }).waitFor();

  await openPreview(page, '/');
  await openPreview(page, '/statistics');
  await openPreview(page, '/settings/sync');
  await openPreview(page, '/settings/backup');
  await downloadFile(page, 'Export backup');

  await openPreview(page, '/settings');
  await clickButton(page, /^Delete all data/);
  await clickButton(page, 'Delete everything');
  await page.getByText('All data deleted').waitFor();
}

test('a newcomer finds the first printer, spool and print after a restart', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await followFirstRunPrompts(page);

  await page.close();
  const restartedPage = await context.newPage();

  await openPreview(restartedPage, '/prints');
  await expect(restartedPage.getByRole('button', { name: /Vase/ })).toContainText('MK4S');
  await openPreview(restartedPage, '/spools');
  await expect(restartedPage.getByRole('button', { name: /Orange/ })).toContainText('950 g');
  await openPreview(restartedPage, '/printers');
  await expect(restartedPage.getByRole('button', { name: /^MK4S/ })).toContainText('2 h');
});

test('a free user’s journey makes no request to the server or any other origin', async ({
  page,
  context,
}) => {
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  page.on('websocket', socket => origins.add(new URL(socket.url()).origin));

  await useFreeFeatures(page);

  expect([...origins]).toEqual([PREVIEW_URL]);
});
