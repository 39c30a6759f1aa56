import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import type { PrintJob } from '@/domain/records/printJob';
import { EXPORT_PAGE_SIZE } from './readExportedRecords';

export interface NamedPrintJob extends PrintJob {
  totalGrams: number;
  projectName: string | null;
  todoTitle: string | null;
}

/** Returns the page of live prints that follows `previous`, oldest first, with current names. */
export async function listPrintJobsAfter(
  { sql }: DatabaseReader,
  previous: Pick<PrintJob, 'startedAt' | 'id'> = { startedAt: '', id: '' },
): Promise<NamedPrintJob[]> {
  const rows = await sql
    .selectFrom('printJobs')
    .leftJoin('printers', 'printers.id', 'printJobs.printerId')
    .leftJoin('projects', join =>
      join.onRef('projects.id', '=', 'printJobs.projectId').on('projects.deletedAt', 'is', null),
    )
    .leftJoin('todos', join =>
      join.onRef('todos.id', '=', 'printJobs.todoId').on('todos.deletedAt', 'is', null),
    )
    .selectAll('printJobs')
    .select([
      'printers.name as currentPrinterName',
      'projects.name as projectName',
      'todos.title as todoTitle',
    ])
    .where('printJobs.deletedAt', 'is', null)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startedAt', 'printJobs.id'), '>', tuple(previous.startedAt, previous.id)),
    )
    .orderBy('startedAt')
    .orderBy('printJobs.id')
    .limit(EXPORT_PAGE_SIZE)
    .execute();
  return rows.map(row => ({
    ...convertRowToRecord('printJob', row),
    printerName: row.currentPrinterName ?? row.printerName,
    totalGrams: row.totalGrams,
    projectName: row.projectName,
    todoTitle: row.todoTitle,
  }));
}
