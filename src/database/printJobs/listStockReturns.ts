import type { DatabaseReader } from '@/database/Database';
import { queryStockLedgers } from '@/database/stock/stockLedgers';
import { calculateStockReturn, type StockReturn } from '@/domain/prints/printStock';
import type { PrintJob } from '@/domain/records/printJob';

/** Returns what removing `printJob` would do to each of its spools that still exists. */
export async function listStockReturns(
  reader: DatabaseReader,
  printJob: PrintJob,
): Promise<StockReturn[]> {
  const spoolIds = printJob.usages.map(usage => usage.spoolId);
  const ledgers = await queryStockLedgers(reader, builder =>
    builder('spools.id', 'in', spoolIds).and('spools.deletedAt', 'is', null),
  );
  return printJob.usages.flatMap(usage => {
    const ledger = ledgers.find(({ spoolId }) => spoolId === usage.spoolId);
    return ledger ? [calculateStockReturn(ledger, printJob.id, usage)] : [];
  });
}
