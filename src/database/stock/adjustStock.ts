import type { WriteTransaction } from '@/database/Database';
import { buildNewRecord, insertRecords } from '@/database/records/writeRecords';
import type { AdjustmentReason } from '@/domain/records/spoolAdjustment';
import { buildAdjustment } from '@/domain/spools/stock';
import { getStockLedgers } from './stockLedgers';

/** Records one adjustment for each entry of `weightsBySpoolId`, which states the new stock. */
export async function insertAdjustments(
  transaction: WriteTransaction,
  weightsBySpoolId: ReadonlyMap<string, number>,
  reason: AdjustmentReason,
): Promise<void> {
  const ledgers = await getStockLedgers(transaction, [...weightsBySpoolId.keys()]);
  const adjustments = ledgers.map(ledger => {
    const { spoolId } = ledger;
    const stock = buildAdjustment(ledger, weightsBySpoolId.get(spoolId) ?? 0, transaction.now);
    return buildNewRecord(transaction, 'spoolAdjustment', { spoolId, reason, ...stock });
  });
  await insertRecords(transaction, 'spoolAdjustment', adjustments);
}
