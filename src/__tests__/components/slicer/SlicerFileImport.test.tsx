import { screen } from '@testing-library/react-native';
import { listAllSpools } from '@/database/spools/readSpools';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import {
  buildPrusaGcode,
  buildSliced3mf,
  buildZip,
  joinLines,
} from '../../../../test/files/slicerFiles';
import { DESKTOP_WIDTH, renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

const GCODE_FILE = createInMemoryFile('Dice_tower_0.2mm_PLA_MK4S_1h30m.gcode', buildPrusaGcode());
const UNSLICED_FILE = createInMemoryFile('Box.3mf', buildZip({ '3D/3dmodel.model': '<model/>' }));

async function seedPrinterAndSpools(database) {
  const printer = await seedPrinter(database);
  await seedSpool(database, { material: 'PETG', colorName: 'Jet Black', colorHex: '#111111' });
  return { printer, spool: await seedSpool(database) };
}

async function fillFromFile(file, route = ['PrintEditor']) {
  const app = await renderApp({ seed: seedPrinterAndSpools, route });
  app.services.filePicker.file = file;
  await pressButton('Fill from slicer file');
  return app;
}

async function saveAndWaitForDetail() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Print' });
}

describe('picking a file', () => {
  it('saves the print with its name, time and settings', async () => {
    const { database } = await fillFromFile(GCODE_FILE);
    await screen.findByText('1 h 30 min · 12.5 g · PLA');

    await saveAndWaitForDetail();

    expect(await database.sql.selectFrom('printJobs').selectAll().execute()).toMatchObject([
      { name: 'Dice tower', durationMin: 90, layerMm: 0.2, nozzleC: 215, bedC: 60, infillPct: 15 },
    ]);
  });

  it('keeps the thumbnail as a photo', async () => {
    const { database } = await fillFromFile(GCODE_FILE);
    await screen.findByText('1 h 30 min · 12.5 g · PLA');

    await saveAndWaitForDetail();

    expect(await database.sql.selectFrom('photos').selectAll().execute()).toHaveLength(1);
  });

  it("deducts the chosen plate's grams from the matching spool", async () => {
    const { user, database } = await fillFromFile(createInMemoryFile('Box.3mf', buildSliced3mf()));
    await user.press(await screen.findByText('Plate 2 · Lid'));
    await screen.findByText('Filled from Box.3mf');

    await saveAndWaitForDetail();

    expect(await listAllSpools(database)).toMatchObject([
      { material: 'PETG', remainingG: 992 },
      { material: 'PLA', remainingG: 1000 },
    ]);
  });

  it('says when the grams are an estimate', async () => {
    await fillFromFile(createInMemoryFile('a.gcode', joinLines(';TIME:60', ';Filament used: 2m')));

    expect(await screen.findByText(/estimate from the length of 1.75 mm/)).toBeOnTheScreen();
  });

  it('names the cause for an unsliced project', async () => {
    await fillFromFile(UNSLICED_FILE);

    expect(await screen.findByText(/has not been sliced/)).toBeOnTheScreen();
  });

  it('releases a file that it refuses', async () => {
    const release = jest.fn(async () => {});
    await fillFromFile({ ...UNSLICED_FILE, release });

    await screen.findByText('Nothing was filled in');

    expect(release).toHaveBeenCalledTimes(1);
  });

  it("fills a to-do's estimate", async () => {
    await fillFromFile(GCODE_FILE, ['TodoEditor']);

    expect(await screen.findByDisplayValue('12.5')).toBeOnTheScreen();
  });
});

describe('with several printers', () => {
  async function fillForModel(printerModel) {
    const { services } = await renderApp({
      seed: async database => {
        await seedPrintJob(database, await seedPrinterAndSpools(database));
        await seedPrinter(database, { name: 'Garage', model: 'Bambu Lab P1S' });
      },
      route: ['PrintEditor'],
      isPro: true,
    });
    const gcode = buildPrusaGcode({ printer_model: printerModel });
    services.filePicker.file = createInMemoryFile('Box.gcode', gcode);
    await pressButton('Fill from slicer file');
  }

  it('chooses the printer that the file was sliced for', async () => {
    await fillForModel('Bambu Lab P1S');

    expect(await screen.findByRole('button', { name: 'Printer: Garage' })).toBeOnTheScreen();
  });

  it('takes the spool on the file’s printer when two spools match equally', async () => {
    const { services } = await renderApp({
      seed: async database => {
        await seedPrintJob(database, {
          printer: await seedPrinter(database, { name: 'Garage', model: 'Bambu Lab P1S' }),
          spool: await seedSpool(database, { colorName: 'Garage green' }),
          startedAt: '2026-01-01T12:00:00.000Z',
        });
        await seedPrintJob(database, await seedPrinterAndSpools(database));
      },
      route: ['PrintEditor'],
      isPro: true,
    });
    const gcode = buildPrusaGcode({ printer_model: 'Bambu Lab P1S' });
    services.filePicker.file = createInMemoryFile('Box.gcode', gcode);

    await pressButton('Fill from slicer file');
    await screen.findByDisplayValue('12.5');

    expect(await screen.findByLabelText('Grams of Garage green')).toBeOnTheScreen();
  });

  it('asks to check the printer when none has the file’s model', async () => {
    await fillForModel('Creality Hi');

    expect(await screen.findByText('Sliced for Creality Hi. Check the printer.')).toBeOnTheScreen();
  });
});

describe('dropping a file', () => {
  async function dropFile(file, options = {}) {
    const app = await renderApp({
      seed: seedPrinterAndSpools,
      windowWidth: DESKTOP_WIDTH,
      ...options,
    });
    app.services.fileDrop.dropFiles([{ ...file, mimeType: '' }]);
    return app;
  }

  it('opens the print editor with it', async () => {
    await dropFile(GCODE_FILE);

    expect(await screen.findByDisplayValue('Dice tower')).toBeOnTheScreen();
  });

  it('fills the editor that is open', async () => {
    await dropFile(GCODE_FILE, { route: ['TodoEditor'] });

    await screen.findByDisplayValue('Dice tower');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dice tower');
  });

  it('names the cause of a refusal without opening an editor', async () => {
    await dropFile(UNSLICED_FILE);

    expect(await screen.findByText(/has not been sliced/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('offers Pro at the free limit', async () => {
    async function seedFullLogbook(database) {
      const equipment = await seedPrinterAndSpools(database);
      await Promise.all(Array.from({ length: 25 }, () => seedPrintJob(database, equipment)));
    }

    await dropFile(GCODE_FILE, { seed: seedFullLogbook });

    expect(await screen.findByText('Already have Pro? Sign in')).toBeOnTheScreen();
  });
});
