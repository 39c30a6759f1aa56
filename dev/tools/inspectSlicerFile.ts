import type { SlicedPlate } from '@/domain/slicer/slicedPlate';
import { readSlicerFile } from '@/importers/slicer/readSlicerFile';
import { openLocalFile } from './openLocalFile';

function describePlate({ durationSeconds, filaments, settings, thumbnail }: SlicedPlate): object {
  return {
    durationSeconds,
    filaments: filaments.map(({ grams, lengthMm, material, colorHex }) => ({
      grams,
      lengthMm,
      material,
      colorHex,
    })),
    layerMm: settings.layerMm,
    nozzleC: settings.nozzleC,
    bedC: settings.bedC,
    infillPct: settings.infillPct,
    hasThumbnail: thumbnail !== null,
  };
}

async function inspectSlicerFile(path: string | undefined): Promise<void> {
  if (path === undefined) {
    throw new Error('Usage: npm run -s inspect:slicer -- FILE');
  }
  const file = await openLocalFile(path);
  try {
    const plates = await readSlicerFile(file);
    console.log(JSON.stringify({ plates: plates.map(describePlate) }, null, 2));
  } finally {
    await file.release();
  }
}

inspectSlicerFile(process.argv[2]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
