import type { Database } from '@/database/Database';
import { applyChanges, buildNewRecord, insertRecords } from '@/database/records/writeRecords';
import { insertAdjustments } from '@/database/stock/adjustStock';
import { spoolWeightSchema } from '@/domain/records/fields';
import type { Spool, SpoolFields } from '@/domain/records/spool';
import type { AdjustmentReason } from '@/domain/records/spoolAdjustment';

export type SpoolChanges = Partial<Omit<SpoolFields, 'initialWeightG'> & { remainingG: number }>;

export interface WeightAdjustmentInput {
  remainingG: number;
  reason: AdjustmentReason;
  /** When given, it is saved on the spool for the next weigh-in. */
  tareWeightG?: number;
}

/** Creates `quantity` identical spools, numbered upwards from `fields.spoolNumber`. */
export function createSpools(
  database: Database,
  fields: SpoolFields,
  quantity: number,
): Promise<Spool[]> {
  return database.write(async transaction => {
    const spools = Array.from({ length: quantity }, (_, index) =>
      buildNewRecord(transaction, 'spool', { ...fields, spoolNumber: fields.spoolNumber + index }),
    );
    await insertRecords(transaction, 'spool', spools);
    return spools;
  });
}

/** Applies `changes`. A changed `remainingG` is recorded as a manual adjustment. */
export function updateSpool(database: Database, id: string, changes: SpoolChanges): Promise<void> {
  const { remainingG, ...fieldChanges } = changes;
  return database.write(async transaction => {
    if (Object.keys(fieldChanges).length > 0) {
      await applyChanges(transaction, 'spool', id, fieldChanges);
    }
    if (remainingG !== undefined) {
      const weights = new Map([[id, spoolWeightSchema.parse(remainingG)]]);
      await insertAdjustments(transaction, weights, 'manual');
    }
  });
}

export function adjustSpoolWeight(
  database: Database,
  id: string,
  { remainingG, reason, tareWeightG }: WeightAdjustmentInput,
): Promise<void> {
  return database.write(async transaction => {
    if (tareWeightG !== undefined) {
      await applyChanges(transaction, 'spool', id, { tareWeightG });
    }
    const weights = new Map([[id, spoolWeightSchema.parse(remainingG)]]);
    await insertAdjustments(transaction, weights, reason);
  });
}
