import type { Page } from '@playwright/test';
import { describeScreens } from '../support/describeScreens';
import { chooseFile, downloadFile } from '../support/files';

const IMPORT_PATH = '/spools/import';
const BACKUP_PATH = '/settings/backup';

const INVENTORY = `Brand;Material;Colour;Net weight;Empty spool;Used;Remaining;Price;Bought
Prusament;PETG;Signal Orange;1000;200;360;840;29,99 €;16.03.2026
Sunlu;PLA+;Black;1000;140;0;1140;14,50 €;02.11.2026
eSun;TPU 95A;Red;1000;220;lots;;24,00 €;
Eryone;Silk PLA;Rainbow;500;140;120;520;16,90 €;20.12.2026
Extrudr;ASA;Harbour mist with a very long limited edition name from the winter collection;750;250;80;920;;
Polymaker;PLA;Teal;1000;140;905;235;21,00 €;
Polymaker;PLA;White;1000;140;50;1090;21,00 €;`;

const AMBIGUOUS_INVENTORY = `Brand,Material,Colour,Weight,Remaining,Price,Bought
Sunlu,PLA,Black,1,640,15,
Overture,PETG,Blue,1000,380,19,01/02/2026
eSun,ABS,Red,750,750,17,`;

function chooseInventory(page: Page, text: string) {
  return chooseFile(page, 'Choose a file', { name: 'filament.csv', buffer: Buffer.from(text) });
}

/** Chooses the logbook's own export, as if its prints came from another device. */
async function chooseBackup(page: Page) {
  const file = await downloadFile(page, 'All data as JSON');
  const logbook = JSON.parse(file.buffer.toString());
  logbook.printJobs.slice(0, 12).forEach(print => (print.id = crypto.randomUUID()));
  logbook.spools[0].updatedAt = '2099-01-01T00:00:00.000Z';
  await chooseFile(page, 'Restore a backup', {
    ...file,
    buffer: Buffer.from(JSON.stringify(logbook)),
  });
}

describeScreens('import', [
  { name: 'start', path: IMPORT_PATH, readyText: 'Bring your spools in' },
  {
    name: 'refused',
    path: IMPORT_PATH,
    prepare: page => chooseInventory(page, 'Shopping list'),
    readyText: 'Couldn’t read that file',
  },
  {
    name: 'preview',
    path: IMPORT_PATH,
    prepare: page => chooseInventory(page, INVENTORY),
    readyText: 'Import 6 spools',
  },
  {
    name: 'questions',
    path: IMPORT_PATH,
    prepare: page => chooseInventory(page, AMBIGUOUS_INVENTORY),
    readyText: 'which day is',
  },
  {
    name: 'columns',
    path: IMPORT_PATH,
    prepare: async page => {
      await chooseInventory(page, INVENTORY);
      await page.getByRole('button', { name: 'Columns' }).click();
    },
    readyText: 'Spool number',
  },
  {
    name: 'column-picker',
    path: IMPORT_PATH,
    prepare: async page => {
      await chooseInventory(page, INVENTORY);
      await page.getByRole('button', { name: 'Columns' }).click();
      await page.getByRole('button', { name: 'Brand: Brand' }).click();
    },
    readyText: 'Prusament · Sunlu',
  },
  {
    name: 'free-limit',
    path: IMPORT_PATH,
    query: { scenario: 'empty' },
    prepare: async page => {
      await chooseInventory(page, INVENTORY);
      await page.getByText('#1').hover();
      await page.mouse.wheel(0, 400);
    },
    readyText: 'First 5 only',
  },
  {
    name: 'result',
    path: IMPORT_PATH,
    prepare: async page => {
      await chooseInventory(page, INVENTORY);
      await page.getByRole('button', { name: 'Import 6 spools' }).click();
    },
    readyText: '6 spools added',
  },
]);

describeScreens('backup', [
  { name: 'overview', path: BACKUP_PATH, readyText: '124' },
  { name: 'restore-preview', path: BACKUP_PATH, prepare: chooseBackup, readyText: '12 to add' },
  {
    name: 'restore-refused',
    path: BACKUP_PATH,
    prepare: page =>
      chooseFile(page, 'Restore a backup', {
        name: 'backup.json',
        buffer: Buffer.from('{"format'),
      }),
    readyText: 'Nothing was restored',
  },
]);
