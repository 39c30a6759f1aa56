import {
  addPrinterAndSpool,
  clickButton,
  fillFields,
  saveEditor,
  swipeLeft,
} from './support/logbookActions';
import { openPreview } from './support/openPreview';
import { expect, test } from './support/test';

test('acceptance check 8: saving a started print links it and sets the to-do to printing', async ({
  page,
}) => {
  await addPrinterAndSpool(page);
  await openPreview(page, '/to-dos/edit');
  await fillFields(page, {
    Title: 'Dice tower',
    Recipient: 'Sam',
    Filament: '50',
    'Print time, hours': '2',
  });
  await saveEditor(page);

  await clickButton(page, 'Start print');
  await saveEditor(page);
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Status: Printing' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dice tower.*50 g/ })).toBeVisible();
});

test('Start print focuses the first required field that the to-do leaves empty', async ({
  page,
}) => {
  await addPrinterAndSpool(page);
  await openPreview(page, '/to-dos/edit');
  await fillFields(page, { Title: 'Dice tower', 'Print time, hours': '2' });
  await saveEditor(page);

  await clickButton(page, 'Start print');

  await expect(page.getByRole('textbox', { name: 'Grams of Orange' })).toBeFocused();
});

test('a swipe reveals the next status of a to-do', async ({ page }) => {
  await openPreview(page, '/to-dos/edit');
  await fillFields(page, { Title: 'Dice tower' });
  await saveEditor(page);
  await clickButton(page, 'Back');

  await swipeLeft(page, page.getByRole('button', { name: /^Dice tower/ }));
  await clickButton(page, 'Mark printing');

  await expect(page.getByRole('button', { name: 'Status of Dice tower: Printing' })).toBeVisible();
});

test('Share quote copies the quote where the browser has no share sheet', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await openPreview(page, '/to-dos/edit');
  await fillFields(page, { Title: 'Dice tower', 'Agreed price': '30' });
  await saveEditor(page);

  await clickButton(page, 'Share quote');

  await expect(page.getByText('Quote copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Quote\nDice tower\nPrice: $30.00',
  );
});
