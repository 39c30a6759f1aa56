import { getCostSettings } from '@/database/costSettings';
import { listAllSpools } from '@/database/spools/readSpools';
import type { SpoolWithStock } from '@/domain/records/spool';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { createCsvEncoder, type CsvColumn } from './csvEncoding';
import type { ExportTask } from './ExportTask';

/** The spool importer recognises each of these headers. */
function buildColumns(currency: string): CsvColumn<SpoolWithStock>[] {
  return [
    ['Number', spool => spool.spoolNumber],
    ['Brand', spool => spool.brand],
    ['Material', spool => spool.material],
    ['Variant', spool => spool.materialVariant],
    ['Colour', spool => spool.colorName],
    ['Colour hex', spool => getColorHexes(spool).join(' ')],
    ['Net weight (g)', spool => spool.netWeightG],
    ['Remaining (g)', spool => spool.remainingG],
    ['Empty spool (g)', spool => spool.tareWeightG],
    ['Low at (g)', spool => spool.lowThresholdG],
    [`Price (${currency})`, spool => spool.price],
    ['Purchase date', spool => spool.purchasedOn],
    ['Location', spool => spool.location],
    ['Archived', spool => (spool.archived ? 'Yes' : 'No')],
    ['Notes', spool => spool.notes],
    ['Nozzlebook ID', spool => spool.id],
  ];
}

export async function writeSpoolsCsv(task: ExportTask): Promise<void> {
  const { currency } = await getCostSettings(task.database);
  const encoder = createCsvEncoder(buildColumns(currency), task.decimalSeparator);
  await task.append(encoder.header);
  await task.append(encoder.encodeRows(await listAllSpools(task.database)));
  task.onProgress(1);
}
