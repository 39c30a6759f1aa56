import { lightFormat } from 'date-fns/lightFormat';
import { getCostSettings } from '@/database/costSettings';
import { listPrintJobsAfter, type NamedPrintJob } from '@/database/export/listPrintJobsAfter';
import { getLimitUsage } from '@/database/limits';
import type { Outcome, SpoolUsage } from '@/domain/records/printJob';
import { getMaterialName } from '@/domain/spools/spoolLabel';
import { createProgressCounter } from '@/utils/progress';
import { createCsvEncoder, type CsvColumn } from './csvEncoding';
import type { ExportTask } from './ExportTask';

const OUTCOME_LABELS: Record<Outcome, string> = {
  success: 'Success',
  partial: 'Partial',
  failed: 'Failed',
};

function buildColumns(currency: string): CsvColumn<NamedPrintJob>[] {
  return [
    ['Started', print => lightFormat(new Date(print.startedAt), 'yyyy-MM-dd HH:mm')],
    ['Name', print => print.name],
    ['Printer', print => print.printerName],
    ['Outcome', print => OUTCOME_LABELS[print.outcome]],
    ['Rating', print => print.rating],
    ['Duration (min)', print => print.durationMin],
    ['Hands-on time (min)', print => print.labourDurationMin],
    ['Filament (g)', print => print.totalGrams],
    ['Spools', print => print.usages.map(describeUsage).join(' | ')],
    [`Filament cost (${currency})`, print => print.costFilament],
    [`Power cost (${currency})`, print => print.costPower],
    [`Printer wear (${currency})`, print => print.costWear],
    [`Total cost (${currency})`, print => print.costTotal],
    [`Suggested price (${currency})`, print => print.suggestedPrice],
    ['Layer (mm)', print => print.layerMm],
    ['Nozzle (°C)', print => print.nozzleC],
    ['Bed (°C)', print => print.bedC],
    ['Speed (mm/s)', print => print.speedMms],
    ['Infill (%)', print => print.infillPct],
    ['Project', print => print.projectName],
    ['To-do', print => print.todoTitle],
    ['Failure note', print => print.failureNote],
    ['Notes', print => print.notes],
  ];
}

function describeUsage({ spool, grams }: SpoolUsage): string {
  const filament = `${spool.brand} ${getMaterialName(spool)} ${spool.colorName}`;
  return `#${spool.spoolNumber} ${filament}: ${grams} g`;
}

export async function writePrintJobsCsv(task: ExportTask): Promise<void> {
  const { database } = task;
  const { currency } = await getCostSettings(database);
  const { printJob: printJobCount } = await getLimitUsage(database);
  const addProgress = createProgressCounter(printJobCount, task.onProgress);
  const encoder = createCsvEncoder(buildColumns(currency), task.decimalSeparator);

  await task.append(encoder.header);
  let printJobs = await listPrintJobsAfter(database);
  while (printJobs.length > 0) {
    await task.append(encoder.encodeRows(printJobs));
    addProgress(printJobs.length);
    printJobs = await listPrintJobsAfter(database, printJobs.at(-1));
  }
}
