import type { Locator, Page } from '@playwright/test';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Fills the open editor's text fields, which `values` names by label. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Saves the open editor, and waits until it has closed. */
export async function saveEditor(page: Page) {
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Save', exact: true }).waitFor({ state: 'hidden' });
}

/** Adds a printer that uses no power, and a 1000 g orange spool that cost 20. */
export async function addPrinterAndSpool(page: Page) {
  await page.goto('/printers/edit');
  await fillFields(page, { Name: 'MK4S', 'Average power while printing': '0' });
  await saveEditor(page);

  await page.goto('/spools/edit');
  await fillFields(page, { Brand: 'Sunlu', 'Spool price': '20' });
  await page.getByRole('radio', { name: 'Orange' }).click();
  await saveEditor(page);
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const { x, y, height } = await row.evaluate(element => element.getBoundingClientRect().toJSON());
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
