import type { Database } from '@/database/Database';
import { writeTombstone } from '@/database/records/writeRecords';
import { countJobs } from '@/domain/prints/successRate';
import { getPrinter } from './readPrinters';

/** Throws if the printer has live prints; such a printer can only be archived. */
export function deleteUnusedPrinter(database: Database, id: string): Promise<void> {
  return database.write(async transaction => {
    const printer = await getPrinter(transaction, id);
    if (printer && countJobs(printer.outcomeCounts) > 0) {
      throw new Error(`Printer "${id}" has prints and cannot be deleted.`);
    }
    await writeTombstone(transaction, 'printer', id);
  });
}
