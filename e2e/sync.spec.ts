import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { clickButton, fillFields, saveEditor } from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { addPhotoFile, readStoredPhotos } from './support/photos';
import { signIn, waitUntilSynced } from './support/sync';
import { savePrint, test } from './support/syncDevices';
import { expect } from './support/test';

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function openBenchy(page: Page) {
  await page.goto('/prints');
  await clickButton(page, /^Benchy/);
}

async function logPrintOffline(page: Page, name: string, grams: string) {
  await page.goto('/prints');
  await page.getByText('Benchy').waitFor();
  await page.context().setOffline(true);
  await clickButton(page, 'Log print');
  await savePrint(page, name, grams);
  await clickButton(page, 'Back');
  await openTab(page, 'Spools');
}

// `page` is the second device: a fresh, free install that gets Pro and the logbook by signing in.
test.beforeEach(async ({ page, email, phone }) => {
  await waitUntilSynced(phone);
  await openPreview(page, '/settings/sign-in');
  await signIn(page, email);
  await waitUntilSynced(page);
});

test('acceptance check 10: an edit in airplane mode is pending, then reaches the second device', async ({
  page: secondDevice,
  phone,
}) => {
  await openBenchy(secondDevice);
  await openBenchy(phone);
  await phone.context().setOffline(true);

  await clickButton(phone, 'Edit');
  await fillFields(phone, { Name: 'Tugboat' });
  await saveEditor(phone);
  await expect(phone.getByRole('heading', { name: 'Tugboat' })).toBeVisible();
  await clickButton(phone, 'Back');
  await openTab(phone, 'More');
  await clickButton(phone, /^Settings/);
  await clickButton(phone, /^Sync/);
  await expect(phone.getByText('1 change', { exact: true })).toBeVisible();
  await expect(secondDevice.getByRole('heading', { name: 'Benchy' })).toBeVisible();

  await phone.context().setOffline(false);

  await expect(phone.getByText('Nothing', { exact: true })).toBeVisible();
  await expect(secondDevice.getByRole('heading', { name: 'Tugboat' })).toBeVisible();
});

test('a photo reaches the second device', async ({ page: secondDevice, phone }) => {
  const image = sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } });
  await openBenchy(secondDevice);
  await openBenchy(phone);

  await clickButton(phone, 'Edit');
  await addPhotoFile(phone, 'benchy.jpg', await image.jpeg().toBuffer());
  await phone.getByRole('button', { name: 'Cover photo' }).waitFor();
  await saveEditor(phone);

  const photo = secondDevice.getByRole('button', { name: 'View photo 1 of 1' }).locator('img');
  await expect(photo.last()).toHaveJSProperty('naturalWidth', 640);
  expect(await readStoredPhotos(secondDevice)).toEqual(await readStoredPhotos(phone));
});

test('two offline devices that use one spool both end with both deductions', async ({
  page: secondDevice,
  phone,
}) => {
  await logPrintOffline(phone, 'Wall hook', '100');
  await logPrintOffline(secondDevice, 'Cable clip', '25');
  await expect(phone.getByRole('button', { name: /^Orange/ })).toContainText('850 g');
  await expect(secondDevice.getByRole('button', { name: /^Orange/ })).toContainText('925 g');

  await phone.context().setOffline(false);
  await secondDevice.context().setOffline(false);

  await expect(phone.getByRole('button', { name: /^Orange/ })).toContainText('825 g');
  await expect(secondDevice.getByRole('button', { name: /^Orange/ })).toContainText('825 g');
});
