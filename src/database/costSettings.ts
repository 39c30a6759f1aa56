import {
  COST_SETTINGS_ID,
  DEFAULT_COST_SETTINGS,
  type CostSettingsFields,
} from '@/domain/records/costSettings';
import type { Database, DatabaseReader } from './Database';
import { getLiveRecord } from './records/readRecords';
import { storeLocalRecords } from './records/storeRecords';
import { buildNewRecord, buildRevisedRecord } from './records/writeRecords';

/** The defaults are never stored, so a new device cannot overwrite edited settings with them. */
export async function getCostSettings(reader: DatabaseReader): Promise<CostSettingsFields> {
  return (await getLiveRecord(reader, 'costSettings', COST_SETTINGS_ID)) ?? DEFAULT_COST_SETTINGS;
}

export function updateCostSettings(
  database: Database,
  changes: Partial<CostSettingsFields>,
): Promise<void> {
  return database.write(async transaction => {
    const current = await getLiveRecord(transaction, 'costSettings', COST_SETTINGS_ID);
    const initialFields = { ...DEFAULT_COST_SETTINGS, ...changes };
    const record = current
      ? buildRevisedRecord(transaction, 'costSettings', current, changes)
      : buildNewRecord(transaction, 'costSettings', initialFields, COST_SETTINGS_ID);
    await storeLocalRecords(transaction, 'costSettings', [record]);
  });
}
