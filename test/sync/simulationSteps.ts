import fc from 'fast-check';

const HOUR_MS = 3_600_000;

const DEVICE_COUNT = 3;

/** `position` is the request, or for `crashInTransaction` the SQL statement, that is hit. */
export interface SyncFault {
  kind:
    'dropRequest' | 'dropResponse' | 'editInFlight' | 'crashBetweenPages' | 'crashInTransaction';
  position: number;
}

export type SimulationAction =
  | { kind: 'logPrint' | 'weighSpool'; grams: number }
  | { kind: 'editPrint'; printIndex: number; grams: number }
  | { kind: 'deletePrint' | 'addPhoto'; printIndex: number }
  | { kind: 'editSpool' | 'deleteSpool' | 'wait40Days' | 'backUpServer' | 'restoreServer' }
  | { kind: 'skewClock'; skewMs: number }
  | { kind: 'sync'; fault: SyncFault | null };

export interface SimulationStep {
  deviceIndex: number;
  action: SimulationAction;
}

const grams = fc.integer({ min: 1, max: 20 });
const printIndex = fc.nat(2);
const pickKind = <const Kinds extends readonly string[]>(...kinds: Kinds) =>
  fc.constantFrom<Kinds[number]>(...kinds);

const fault = fc.oneof(
  fc.record({
    kind: pickKind('dropRequest', 'dropResponse', 'editInFlight', 'crashBetweenPages'),
    position: fc.nat(2),
  }),
  fc.record({ kind: pickKind('crashInTransaction'), position: fc.nat(40) }),
);

const WEIGHTED_ACTIONS: [number, fc.Arbitrary<SimulationAction>][] = [
  [4, fc.record({ kind: pickKind('logPrint', 'logPrint', 'weighSpool'), grams })],
  [3, fc.record({ kind: pickKind('editPrint'), printIndex, grams })],
  [4, fc.record({ kind: pickKind('deletePrint', 'addPhoto'), printIndex })],
  [2, fc.record({ kind: pickKind('editSpool', 'deleteSpool') })],
  [3, fc.record({ kind: pickKind('wait40Days', 'wait40Days', 'backUpServer', 'restoreServer') })],
  [
    1,
    fc.record({
      kind: pickKind('skewClock'),
      skewMs: fc.integer({ min: -6 * HOUR_MS, max: 6 * HOUR_MS }),
    }),
  ],
  [5, fc.record({ kind: pickKind('sync'), fault: fc.constant(null) })],
  [5, fc.record({ kind: pickKind('sync'), fault })],
];

export const historyArbitrary: fc.Arbitrary<SimulationStep[]> = fc.array(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    action: fc.oneof(...WEIGHTED_ACTIONS.map(([weight, arbitrary]) => ({ weight, arbitrary }))),
  }),
  { minLength: 1, maxLength: 45, size: 'max' },
);
