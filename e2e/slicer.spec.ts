import { buildPrusaGcode, buildSliced3mf } from '../test/files/slicerFiles';
import { DESKTOP_VIEWPORT } from './support/environment';
import { openPreview } from './support/openPreview';
import { dispatchFileDrag, pickSlicerFile } from './support/slicerInput';
import { expect, test } from './support/test';

test('a G-code file becomes a saved print with a photo in three taps from Home', async ({
  page,
}) => {
  await openPreview(page, '/', { scenario: 'sample' });

  await page.getByRole('button', { name: 'Log print' }).click();
  await pickSlicerFile(page, 'Seed_tray_0.2mm_PLA_MK4S_1h30m.gcode', buildPrusaGcode());
  await expect(page.getByText('1 h 30 min · 12.5 g · PLA')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Print', exact: true })).toBeVisible();
  await expect(page.getByText('12.5 g', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /photo 1/i })).toBeVisible();
});

test('one plate of a 3MF becomes a saved print in four taps from Home', async ({ page }) => {
  await openPreview(page, '/', { scenario: 'sample' });

  await page.getByRole('button', { name: 'Log print' }).click();
  await pickSlicerFile(page, 'Box.gcode.3mf', buildSliced3mf());
  await page.getByRole('button', { name: /^Plate 2/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Box (plate 2)' })).toBeVisible();
});

test('a file dropped on the window opens the print editor with it', async ({ page }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openPreview(page, '/spools', { scenario: 'sample' });

  await dispatchFileDrag(page, 'drop', { name: 'Seed tray.gcode', text: buildPrusaGcode() });

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Seed tray');
});
