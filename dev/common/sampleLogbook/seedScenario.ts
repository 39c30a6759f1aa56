import type { Database } from '@/database/Database';
import { storeLocalRecords } from '@/database/records/storeRecords';
import { RECORD_TYPES } from '@/domain/records/recordTypes';
import type { PhotoStorage } from '@/services/PhotoStorage';
import { seedSamplePhotos } from '../samplePhotos/seedSamplePhotos';
import { generateLogbook, type GeneratedLogbook } from './generateLogbook';
import type { LogbookSize } from './GenerationContext';

export const SCENARIO_SIZES = {
  sample: {
    printerCount: 3,
    spoolCount: 22,
    printCount: 124,
    projectCount: 3,
    todoCount: 9,
    maintenanceCountPerPrinter: 5,
    dayCount: 190,
  },
  'free-limit': {
    printerCount: 1,
    spoolCount: 5,
    printCount: 25,
    projectCount: 2,
    todoCount: 5,
    maintenanceCountPerPrinter: 5,
    dayCount: 70,
  },
  usual: {
    printerCount: 3,
    spoolCount: 100,
    printCount: 1000,
    projectCount: 12,
    todoCount: 90,
    maintenanceCountPerPrinter: 10,
    dayCount: 730,
  },
  large: {
    printerCount: 20,
    spoolCount: 2000,
    printCount: 10_000,
    projectCount: 120,
    todoCount: 900,
    maintenanceCountPerPrinter: 25,
    dayCount: 1825,
  },
} satisfies Record<string, LogbookSize>;

export type Scenario = keyof typeof SCENARIO_SIZES;

export interface SeedTarget {
  database: Database;
  photoStorage: PhotoStorage;
  /** Milliseconds since the Unix epoch. */
  now: number;
}

export function storeLogbook(database: Database, logbook: GeneratedLogbook): Promise<void> {
  return database.write(async transaction => {
    for (const type of RECORD_TYPES) {
      await storeLocalRecords(transaction, type, logbook[type]);
    }
  });
}

/** Fills an empty logbook. The caller grants Pro for every scenario but `free-limit`. */
export async function seedScenario(
  { database, photoStorage, now }: SeedTarget,
  scenario: Scenario,
): Promise<void> {
  const logbook = generateLogbook(SCENARIO_SIZES[scenario], now);
  await storeLogbook(database, logbook);
  if (scenario === 'sample') {
    await seedSamplePhotos(database, photoStorage, logbook.printJob);
  }
}
