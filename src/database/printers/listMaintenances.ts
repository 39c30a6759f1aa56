import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import type { Maintenance } from '@/domain/records/maintenance';

/** Returns the printer's live maintenance entries, newest first. */
export async function listMaintenances(
  { sql }: DatabaseReader,
  printerId: string,
): Promise<Maintenance[]> {
  const rows = await sql
    .selectFrom('maintenances')
    .selectAll()
    .where('printerId', '=', printerId)
    .where('deletedAt', 'is', null)
    .orderBy('date', 'desc')
    .orderBy('atPrinterHours', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => convertRowToRecord('maintenance', row));
}
