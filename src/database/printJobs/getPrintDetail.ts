import type { DatabaseReader } from '@/database/Database';
import { getLiveRecord } from '@/database/records/readRecords';
import type { PrintJob } from '@/domain/records/printJob';
import { getPrintLinks, type PrintLinks } from './getPrintLinks';

export interface PrintDetail extends PrintLinks {
  printJob: PrintJob;
}

export async function getPrintDetail(
  reader: DatabaseReader,
  id: string,
): Promise<PrintDetail | null> {
  const printJob = await getLiveRecord(reader, 'printJob', id);
  if (printJob === null) {
    return null;
  }
  const spoolIds = printJob.usages.map(usage => usage.spoolId);
  return { printJob, ...(await getPrintLinks(reader, { ...printJob, spoolIds })) };
}
