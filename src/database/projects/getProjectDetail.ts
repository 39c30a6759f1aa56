import type { DatabaseReader } from '@/database/Database';
import {
  getLinkedPrintTotals,
  type LinkedPrintTotals,
} from '@/database/printJobs/getLinkedPrintTotals';
import { getLiveRecord } from '@/database/records/readRecords';
import { selectCommissions } from '@/database/todos/selectCommissions';
import type { Project } from '@/domain/records/project';
import { calculateCommissionTotals, type CommissionTotals } from '@/domain/todos/commission';

export interface ProjectDetail {
  project: Project;
  printTotals: LinkedPrintTotals;
  commissionTotals: CommissionTotals;
}

export async function getProjectDetail(
  reader: DatabaseReader,
  projectId: string,
): Promise<ProjectDetail | null> {
  const [project, printTotals, commissions] = await Promise.all([
    getLiveRecord(reader, 'project', projectId),
    getLinkedPrintTotals(reader, 'projectId', projectId),
    selectCommissions(reader).where('projectId', '=', projectId).execute(),
  ]);
  if (!project) {
    return null;
  }
  return { project, printTotals, commissionTotals: calculateCommissionTotals(commissions) };
}
