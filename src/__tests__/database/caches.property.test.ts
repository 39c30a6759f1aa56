import fc from 'fast-check';
import { getOutcomeCounts } from '@/database/printers/readPrinters';
import { deletePrintJob, updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getRecords } from '@/database/records/readRecords';
import { undeleteRecord } from '@/database/records/writeRecords';
import { listAllSpools } from '@/database/spools/readSpools';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { OUTCOMES } from '@/domain/records/printJob';
import { buildSpoolSnapshot } from '@/domain/spools/spoolLabel';
import { calculateRemainingWeight } from '@/domain/spools/stock';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../test/factories';

const RUN_OPTIONS = { seed: 20270110, numRuns: 40 };

const operationArbitrary = fc.record({
  kind: fc.constantFrom('save', 'save', 'edit', 'delete', 'deleteKeepingWeight', 'undo', 'adjust'),
  spoolIndex: fc.nat(2),
  printIndex: fc.nat(),
  grams: fc.integer({ min: 1, max: 6000 }).map(tenths => tenths / 10),
  outcome: fc.constantFrom(...OUTCOMES),
  clockStepMs: fc.constantFrom(-60_000, 0, 1000),
});
const historyArbitrary = fc.array(operationArbitrary, { minLength: 5, maxLength: 25 });

async function applyHistory(operations) {
  let nowMs = Date.parse('2027-01-10T10:00:00Z');
  const database = await openTestDatabase({ clock: { getTime: () => nowMs } });
  const printer = await seedPrinter(database);
  const spools = [await seedSpool(database), await seedSpool(database), await seedSpool(database)];
  const printJobIds = [(await seedPrintJob(database, { printer, spool: spools[0] })).id];

  for (const { kind, spoolIndex, printIndex, grams, outcome, clockStepMs } of operations) {
    nowMs += clockStepMs;
    const spool = spools[spoolIndex];
    const id = printJobIds[printIndex % printJobIds.length];
    const usages = [{ ...buildSpoolSnapshot(spool), grams }];
    await {
      save: async () =>
        printJobIds.push((await seedPrintJob(database, { printer, spool, usages, outcome })).id),
      edit: () => updatePrintJob(database, id, { usages, outcome }),
      delete: () => deletePrintJob(database, id),
      deleteKeepingWeight: () => deletePrintJob(database, id, { preservedSpoolIds: [spool.id] }),
      undo: () => undeleteRecord(database, 'printJob', id),
      adjust: () => adjustSpoolWeight(database, spool.id, { remainingG: grams, reason: 'weighed' }),
    }[kind]();
  }
  const printJobs = await getRecords(database, 'printJob', printJobIds);
  return { database, livePrintJobs: printJobs.filter(printJob => printJob.deletedAt === null) };
}

/** Calculates a spool's stock from the synced records alone, without any local table. */
function calculateFromRecords(spool, printJobs, adjustments) {
  const usages = printJobs
    .flatMap(({ id, usages }) => usages.map(usage => ({ ...usage, printJobId: id })))
    .filter(usage => usage.spoolId === spool.id);
  const [latestAdjustment = null] = adjustments
    .filter(adjustment => adjustment.spoolId === spool.id)
    .sort((first, second) => second.at.localeCompare(first.at));
  return calculateRemainingWeight({
    initialWeightG: spool.initialWeightG,
    usages,
    latestAdjustment,
  });
}

async function listAdjustments(database) {
  const rows = await database.sql.selectFrom('spoolAdjustments').select('id').execute();
  const ids = rows.map(row => row.id);
  return getRecords(database, 'spoolAdjustment', ids);
}

it('keeps the cached stock equal to the calculation after any history', async () => {
  const property = fc.asyncProperty(historyArbitrary, async operations => {
    const { database, livePrintJobs } = await applyHistory(operations);
    const spools = await listAllSpools(database);
    const adjustments = await listAdjustments(database);

    expect(spools.map(spool => spool.remainingG)).toEqual(
      spools.map(spool => calculateFromRecords(spool, livePrintJobs, adjustments)),
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('keeps the cached outcome counts equal to the live prints after any history', async () => {
  const property = fc.asyncProperty(historyArbitrary, async operations => {
    const { database, livePrintJobs } = await applyHistory(operations);
    const expectedCounts = OUTCOMES.map(outcome => [
      outcome,
      livePrintJobs.filter(printJob => printJob.outcome === outcome).length,
    ]);

    expect(await getOutcomeCounts(database)).toEqual(Object.fromEntries(expectedCounts));
  });

  await fc.assert(property, RUN_OPTIONS);
});
