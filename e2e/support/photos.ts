import type { Page } from '@playwright/test';

/** The newest print of the sample logbook, which has three photos. */
export async function openSamplePrintWithPhotos(page: Page) {
  await page
    .getByRole('button', { name: /^Tealight holder/ })
    .first()
    .click();
}

export async function addPhotoFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'image/jpeg', buffer });
}

/** Returns the full-size photos in the file system of the preview's empty scenario. */
export async function readStoredPhotos(page: Page) {
  const files = await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const logbook = await root.getDirectoryHandle('preview-empty-1');
    const contents = [];
    for await (const [name, handle] of await logbook.getDirectoryHandle('photos')) {
      if (name.endsWith('.full.jpg')) {
        contents.push(new Uint8Array(await (await handle.getFile()).arrayBuffer()));
      }
    }
    return contents;
  });
  return files.map(bytes => Buffer.from(bytes));
}
