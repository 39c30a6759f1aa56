import { readSlicerFile } from '@/importers/slicer/readSlicerFile';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import {
  buildBinaryGcode,
  buildSliced3mf,
  buildZip,
  joinLines,
  PNG_BYTES,
} from '../../../../test/files/slicerFiles';

function readPlates(bytes) {
  return readSlicerFile(createInMemoryFile('part', bytes));
}

describe('binary G-code', () => {
  it('reads the compressed metadata and the thumbnail', async () => {
    expect(await readPlates(buildBinaryGcode())).toMatchObject([
      {
        durationSeconds: 5410,
        filaments: [{ grams: 12.5, material: 'PLA', colorHex: '#2E9E5B' }],
        settings: { layerMm: 0.2, nozzleC: 215 },
        thumbnail: { bytes: PNG_BYTES },
      },
    ]);
  });

  it('refuses a block that fails its checksum', async () => {
    const bytes = buildBinaryGcode().fill(0, 20, 21);

    await expect(readPlates(bytes)).rejects.toMatchObject({ code: 'corrupted' });
  });

  it('refuses a block that declares 4 GB', async () => {
    const bytes = buildBinaryGcode().fill(0xff, 14, 18);

    await expect(readPlates(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('sliced 3MF', () => {
  it('reads every plate', async () => {
    expect(await readPlates(buildSliced3mf())).toMatchObject([
      {
        plateNumber: 1,
        objectNames: ['Box & hinge'],
        durationSeconds: 3600,
        filaments: [{ grams: 20, lengthMm: 6700, material: 'PLA', colorHex: '#2E9E5B' }],
        thumbnail: { bytes: PNG_BYTES },
      },
      {
        plateNumber: 2,
        objectNames: ['Lid'],
        durationSeconds: 1800,
        filaments: [{ grams: 8, lengthMm: 2620, material: 'PETG', colorHex: '#111111' }],
        thumbnail: null,
      },
    ]);
  });

  it('finds the temperature of a slot among its nozzle variants', async () => {
    const [, plate] = await readPlates(buildSliced3mf());

    expect(plate.settings).toEqual({
      layerMm: 0.16,
      nozzleC: 250,
      bedC: 70,
      speedMms: 200,
      infillPct: 20,
    });
  });

  it("prefers the bed type in a plate's own G-code", async () => {
    const gcode = joinLines(
      '; cool_plate_temp = 35',
      '; curr_bed_type = Cool Plate',
      '; CONFIG_BLOCK_END',
    );

    const [plate] = await readPlates(buildSliced3mf({ 'Metadata/plate_1.gcode': gcode }));

    expect(plate.settings.bedC).toBe(35);
  });

  it("takes the exact length from a plate's G-code header", async () => {
    const gcode = joinLines(
      '; total filament length [mm] : 6704.25',
      '; total filament weight [g] : 20.00',
    );

    const [plate] = await readPlates(buildSliced3mf({ 'Metadata/plate_1.gcode': gcode }));

    expect(plate.filaments).toMatchObject([{ lengthMm: 6704.25 }]);
  });

  it('refuses settings that decompress past the limit', async () => {
    const bytes = buildSliced3mf({ 'Metadata/project_settings.config': new Uint8Array(3_000_000) });

    await expect(readPlates(bytes)).rejects.toMatchObject({ code: 'tooLarge' });
  });
});

describe('Cura UFP package', () => {
  it('reads the G-code and the thumbnail', async () => {
    const bytes = buildZip({
      '/3D/model.gcode': joinLines(';FLAVOR:Griffin', ';PRINT.TIME:600'),
      '/Metadata/thumbnail.png': PNG_BYTES,
    });

    expect(await readPlates(bytes)).toMatchObject([
      { durationSeconds: 600, thumbnail: { bytes: PNG_BYTES } },
    ]);
  });
});
