import { sql } from 'kysely';
import {
  calculateCommissionTotals,
  type Commission,
  type CommissionTotals,
} from '@/domain/commission';
import type { Project } from '@/domain/records/project';
import type { DatabaseReader } from '../Database';
import { getLinkedPrintTotals, type LinkedPrintTotals } from '../printJobs/getLinkedPrintTotals';
import { getLiveRecord } from '../records/readRecords';

export interface ProjectDetail {
  project: Project;
  printTotals: LinkedPrintTotals;
  commissionTotals: CommissionTotals;
}

function listCommissions(reader: DatabaseReader, projectId: string): Promise<Commission[]> {
  const printCost = sql<number>`(select total(costTotal) from printJobs
    where printJobs.todoId = todos.id and printJobs.deletedAt is null)`;

  return reader.sql
    .selectFrom('todos')
    .select(['agreedPrice', 'paidOn', 'status', printCost.as('printCost')])
    .where('projectId', '=', projectId)
    .where('agreedPrice', 'is not', null)
    .where('deletedAt', 'is', null)
    .execute();
}

export async function getProjectDetail(
  reader: DatabaseReader,
  projectId: string,
): Promise<ProjectDetail | null> {
  const [project, printTotals, commissions] = await Promise.all([
    getLiveRecord(reader, 'project', projectId),
    getLinkedPrintTotals(reader, 'projectId', projectId),
    listCommissions(reader, projectId),
  ]);
  if (!project) {
    return null;
  }
  return { project, printTotals, commissionTotals: calculateCommissionTotals(commissions) };
}
