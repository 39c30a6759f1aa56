import type { Page } from '@playwright/test';
import { chooseFile } from './files';

export function pickSlicerFile(page: Page, name: string, content: string | Uint8Array) {
  return chooseFile(page, 'Fill from slicer file', { name, buffer: Buffer.from(content) });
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
