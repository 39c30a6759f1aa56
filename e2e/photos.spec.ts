import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { openPreview } from './support/openPreview';
import { addPhotoFile, openSamplePrintWithPhotos, readStoredPhotos } from './support/photos';
import { expect, test } from './support/test';

const ROTATE_90_CLOCKWISE = 6;

function createImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A portrait photo as a phone stores it: sideways, with its red top half on the left, and GPS. */
async function createCameraJpeg() {
  const redHalf = await createImage(2000, 3000, 'red').png().toBuffer();
  return createImage(4000, 3000, 'blue')
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: ROTATE_90_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

async function readPixel(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  // Rounding hides JPEG's small errors.
  return [...pixel].map(channel => Math.round(channel / 10) * 10);
}

async function importPhoto(page: Page, image: Buffer) {
  await openPreview(page, '/prints/edit');
  await addPhotoFile(page, 'photo.jpg', image);
  await expect(page.getByRole('button', { name: 'Cover photo' })).toBeVisible();
  const [storedPhoto] = await readStoredPhotos(page);
  return storedPhoto;
}

async function swipePhoto(page: Page, target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width * 0.9, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 12: with photo permission denied, Add photo explains and links to settings', async ({
  page,
}) => {
  await openPreview(page, '/prints/edit', { denied: 'photoLibrary' });

  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText(/needs access to add the photos you choose/)).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();

  await expect(page.getByRole('button', { name: 'Add photo' })).toBeVisible();
});

test('a rotated JPEG with GPS is stored upright, at 1600 px and without metadata', async ({
  page,
}) => {
  const cameraJpeg = await createCameraJpeg();
  expect(await sharp(cameraJpeg).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });

  const storedPhoto = await importPhoto(page, cameraJpeg);

  const metadata = await sharp(storedPhoto).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  expect(await readPixel(storedPhoto, 1100, 100)).toEqual([250, 0, 0]);
});

test('a transparent PNG is stored on grey', async ({ page }) => {
  const storedPhoto = await importPhoto(
    page,
    await createImage(64, 64, '#00000000').png().toBuffer(),
  );

  expect(await readPixel(storedPhoto, 10, 10)).toEqual([110, 110, 120]);
});

test('an unreadable image gives a message and keeps the draft', async ({ page }) => {
  await openPreview(page, '/prints/edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Wall hook');

  await addPhotoFile(page, 'photo.jpg', Buffer.from('not an image'));

  await expect(page.getByText(/Couldn’t add the photo/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Wall hook');
});

test('a swipe turns the carousel without opening the viewer', async ({ page }) => {
  await openPreview(page, '/prints', { scenario: 'sample' });
  await openSamplePrintWithPhotos(page);

  await swipePhoto(page, page.getByRole('button', { name: 'View photo 1 of 3' }));

  await expect(page.getByRole('button', { name: 'View photo 2 of 3' })).toBeVisible();
  await expect(page).not.toHaveURL(/photos/);
});

test('a short mouse drag on the carousel does not open the viewer', async ({ page }) => {
  await openPreview(page, '/prints', { scenario: 'sample' });
  await openSamplePrintWithPhotos(page);
  const photo = page.getByRole('button', { name: 'View photo 1 of 3' });

  // There is no photo before the first, so this drag ends on the photo where it began.
  await photo.hover({ position: { x: 100, y: 100 } });
  await page.mouse.down();
  await photo.hover({ position: { x: 160, y: 100 }, force: true });
  await photo.hover({ position: { x: 200, y: 100 }, force: true });
  await page.mouse.up();

  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page).not.toHaveURL(/photos/);
});

test.describe('the viewer', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(page, '/prints', { scenario: 'sample' });
    await openSamplePrintWithPhotos(page);
    await page.getByRole('button', { name: 'View photo 1 of 3' }).click();
  });

  test('turns to the next photo on a swipe', async ({ page }) => {
    await swipePhoto(page, page.getByRole('img', { name: 'Photo 1 of this print' }));

    await expect(page.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();
  });

  test('stays on a zoomed photo when it is dragged', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Photo 1 of this print' });
    await photo.dblclick();
    await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();

    await swipePhoto(page, photo);

    await expect(page.getByRole('heading', { name: 'Photo 1 of 3' })).toBeVisible();
  });
});
