import type { SpoolActivity, TodoDemand } from '@/domain/alerts/stockAlerts';
import { buildSpoolFields } from './factories';

const INSTANT = '2027-01-01T12:00:00.000Z';

/** A full, unused spool without spares. */
export function buildSpoolActivity(overrides: Partial<SpoolActivity> = {}): SpoolActivity {
  return {
    ...buildSpoolFields(),
    id: 'spool',
    createdAt: INSTANT,
    updatedAt: INSTANT,
    writeId: 'write',
    deletedAt: null,
    remainingG: 1000,
    lastUsedAt: null,
    recentUsageG: 0,
    spareCount: 0,
    ...overrides,
  };
}

export function buildTodoDemand(overrides: Partial<TodoDemand> = {}): TodoDemand {
  return {
    id: 'todo',
    title: 'Dice tower',
    spoolId: 'spool',
    quantity: 1,
    estimatedWeightG: 60,
    printedG: 0,
    ...overrides,
  };
}
