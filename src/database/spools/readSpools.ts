import { queryInChunks } from '@/database/batchStatements';
import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import type { Tables } from '@/database/tables';
import type { SpoolWithStock } from '@/domain/records/spool';

export interface SpoolWithWeighIn extends SpoolWithStock {
  weighedAt: string | null;
}

export function convertSpoolRow(row: Tables['spools']): SpoolWithStock {
  const { remainingG, lastUsedAt } = row;
  return { ...convertRowToRecord('spool', row), remainingG, lastUsedAt };
}

/** Returns the live spools among `ids`, archived ones included, in no particular order. */
export async function getSpools(
  { sql }: DatabaseReader,
  ids: readonly string[],
): Promise<SpoolWithStock[]> {
  const rows = await queryInChunks(ids, chunk =>
    sql
      .selectFrom('spools')
      .selectAll()
      .where('id', 'in', chunk)
      .where('deletedAt', 'is', null)
      .execute(),
  );
  return rows.map(convertSpoolRow);
}

export async function getSpool(reader: DatabaseReader, id: string): Promise<SpoolWithStock | null> {
  const [spool] = await getSpools(reader, [id]);
  return spool ?? null;
}

/** Returns every live spool in the order of its number. */
export async function listAllSpools({ sql }: DatabaseReader): Promise<SpoolWithStock[]> {
  const rows = await sql
    .selectFrom('spools')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('spoolNumber')
    .execute();
  return rows.map(convertSpoolRow);
}

export async function getNextSpoolNumber({ sql }: DatabaseReader): Promise<number> {
  const highest = await sql
    .selectFrom('spools')
    .select('spoolNumber')
    .where('deletedAt', 'is', null)
    .orderBy('spoolNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (highest?.spoolNumber ?? 0) + 1;
}

/** Returns the lowest-numbered unarchived spool in the range, which includes both ends. */
export async function findSpoolInNumberRange(
  { sql }: DatabaseReader,
  firstNumber: number,
  lastNumber: number,
): Promise<SpoolWithStock | null> {
  const row = await sql
    .selectFrom('spools')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('archived', '=', 0)
    .where('spoolNumber', '>=', firstNumber)
    .where('spoolNumber', '<=', lastNumber)
    .orderBy('spoolNumber')
    .limit(1)
    .executeTakeFirst();
  return row ? convertSpoolRow(row) : null;
}

/** Like `getSpools`, with the instant of each spool's latest weigh-in. */
export async function getSpoolsWithWeighIns(
  { sql }: DatabaseReader,
  ids: readonly string[],
): Promise<SpoolWithWeighIn[]> {
  const rows = await queryInChunks(ids, chunk =>
    sql
      .selectFrom('spools')
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom('spoolAdjustments')
          .select(({ fn }) => fn.max('at').as('at'))
          .whereRef('spoolId', '=', 'spools.id')
          .where('spoolAdjustments.deletedAt', 'is', null)
          .as('weighedAt'),
      )
      .where('id', 'in', chunk)
      .where('deletedAt', 'is', null)
      .execute(),
  );
  return rows.map(row => ({ ...convertSpoolRow(row), weighedAt: row.weighedAt }));
}
