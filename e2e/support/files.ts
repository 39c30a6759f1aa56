import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

interface FileContent {
  name: string;
  buffer: Buffer;
}

/** Presses the button named `buttonName` and answers the file chooser that it opens. */
export async function chooseFile(page: Page, buttonName: string, file: FileContent) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles({ ...file, mimeType: 'application/octet-stream' });
}

/** Presses the button named `buttonName` and returns the file that it downloads. */
export async function downloadFile(page: Page, buttonName: string): Promise<FileContent> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}
