import type { Page } from '@playwright/test';

/** Presses "Fill from slicer file" and picks a file with `name` and `content`. */
export async function pickSlicerFile(page: Page, name: string, content: string | Uint8Array) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Fill from slicer file' }).click(),
  ]);
  const buffer = Buffer.from(content);
  await fileChooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function dispatchFileDrag(
  page: Page,
  type: 'dragenter' | 'drop',
  file: { name: string; text: string },
) {
  const dataTransfer = await page.evaluateHandle(({ name, text }) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], name));
    return transfer;
  }, file);
  await page.dispatchEvent('body', type, { dataTransfer });
}
