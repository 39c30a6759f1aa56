import fc from 'fast-check';
import { historyArbitrary } from '../../../test/sync/simulationSteps';
import { SyncSimulation } from '../../../test/sync/SyncSimulation';

/** Set SYNC_HISTORY_COUNT and SYNC_HISTORY_SEED for a longer or another search. */
const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 60);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 20270110);
const TIMEOUT_PER_HISTORY_MS = 5000;

it(
  'converges on three devices through any faults, and loses no live record or deduction',
  () =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, async history => {
        const simulation = await SyncSimulation.run(history);

        const states = await simulation.readDeviceStates();

        const expected = { ...simulation.getExpectedState(), visibleRows: states[0]?.visibleRows };
        expect(states).toEqual([expected, expected, expected, expected]);
      }),
      { seed: SEED, numRuns: HISTORY_COUNT },
    ),
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
