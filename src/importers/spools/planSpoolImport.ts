import { v5 } from 'uuid';
import type { Spool, SpoolFields } from '@/domain/records/spool';
import { getMaterialName } from '@/domain/spools/spoolLabel';
import { groupBy } from '@/utils/collections';
import type { InventoryRow } from './readSpoolRow';

/** Changing this would make every file that was imported before import again. */
const IMPORT_ID_NAMESPACE = '6f1c2f0e-5b7a-4c58-9d3e-8a41b6c0d972';

export interface ExistingSpools {
  liveSpools: readonly Spool[];
  deletedIds: ReadonlySet<string>;
}

export interface PlannedSpool {
  id: string;
  row: InventoryRow;
  fields: SpoolFields;
}

export interface SpoolImportPlan {
  newSpools: PlannedSpool[];
  /** The row of each spool that the logbook has already. */
  duplicateRows: InventoryRow[];
}

interface Candidate {
  id: string;
  row: InventoryRow;
}

/**
 * Pairs each spool of the file with at most one spool of the logbook, and numbers the rest.
 * A pair has the same id, which survives edits in the app, or else the same description, which
 * survives a new remaining weight in the file.
 */
export function planSpoolImport(
  rows: readonly InventoryRow[],
  existing: ExistingSpools,
): SpoolImportPlan {
  const liveIds = new Set(existing.liveSpools.map(spool => spool.id));
  const candidates = assignIds(rows, liveIds, existing.deletedIds);
  const candidateIds = new Set(candidates.map(candidate => candidate.id));
  const unpairedSpools = groupBy(
    existing.liveSpools.filter(spool => !candidateIds.has(spool.id)),
    buildDescriptionKey,
  );

  const newCandidates: Candidate[] = [];
  const duplicateRows: InventoryRow[] = [];
  for (const { id, row } of candidates) {
    if (liveIds.has(id) || takeMatchingSpool(unpairedSpools, row)) {
      duplicateRows.push(row);
    } else {
      newCandidates.push({ id, row });
    }
  }
  return { newSpools: assignNumbers(newCandidates, existing.liveSpools), duplicateRows };
}

/** Derives each id from the row and its count of identical rows so far, skipping deleted ids. */
function assignIds(
  rows: readonly InventoryRow[],
  liveIds: ReadonlySet<string>,
  deletedIds: ReadonlySet<string>,
): Candidate[] {
  const occurrenceCounts = new Map<string, number>();

  function takeNextId(rowKey: string): string {
    let id: string;
    do {
      const occurrenceCount = occurrenceCounts.get(rowKey) ?? 0;
      occurrenceCounts.set(rowKey, occurrenceCount + 1);
      id = v5(JSON.stringify([rowKey, occurrenceCount]), IMPORT_ID_NAMESPACE);
    } while (deletedIds.has(id));
    return id;
  }

  return rows.flatMap(row => {
    const { sourceId, fields, quantity } = row;
    if (sourceId !== null && liveIds.has(sourceId)) {
      return [{ id: sourceId, row }];
    }
    const rowKey = sourceId
      ? `${buildFilamentKey(fields)}\n#${sourceId}`
      : `${buildDescriptionKey(fields)}\n${fields.initialWeightG}`;
    return Array.from({ length: quantity }, () => ({ id: takeNextId(rowKey), row }));
  });
}

/** Removes the spool that `row` describes from `spoolsByKey`, and returns whether there was one. */
function takeMatchingSpool(spoolsByKey: Map<string, Spool[]>, row: InventoryRow): boolean {
  const spools = spoolsByKey.get(buildDescriptionKey(row.fields)) ?? [];
  const index = spools.findIndex(
    spool => row.sourceId === null || spool.spoolNumber === row.fields.spoolNumber,
  );
  return index >= 0 && spools.splice(index, 1).length > 0;
}

/** Keeps each number from the file that is free. Other spools follow the highest number. */
function assignNumbers(candidates: Candidate[], liveSpools: readonly Spool[]): PlannedSpool[] {
  const takenNumbers = new Set(liveSpools.map(spool => spool.spoolNumber));
  let highestNumber = candidates
    .map(({ row }) => row.fields.spoolNumber ?? 0)
    .concat([...takenNumbers])
    .reduce((highest, spoolNumber) => Math.max(highest, spoolNumber), 0);

  return candidates.map(({ id, row }) => {
    let { spoolNumber } = row.fields;
    if (spoolNumber === null || takenNumbers.has(spoolNumber)) {
      highestNumber += 1;
      spoolNumber = highestNumber;
    }
    takenNumbers.add(spoolNumber);
    return { id, row, fields: { ...row.fields, spoolNumber } };
  });
}

function buildFilamentKey(fields: InventoryRow['fields']): string {
  return [fields.brand, getMaterialName(fields), fields.colorName].join('\n').toLowerCase();
}

function buildDescriptionKey(fields: InventoryRow['fields']): string {
  return [buildFilamentKey(fields), fields.netWeightG, fields.price, fields.purchasedOn].join('\n');
}
