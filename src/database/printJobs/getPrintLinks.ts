import type { DatabaseReader } from '@/database/Database';
import { getLiveRecord } from '@/database/records/readRecords';
import { getSpools } from '@/database/spools/readSpools';
import type { Printer } from '@/domain/records/printer';
import type { Project } from '@/domain/records/project';
import type { SpoolWithStock } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';

export interface PrintLinkIds {
  printerId?: string | null;
  projectId?: string | null;
  todoId?: string | null;
  spoolIds: readonly string[];
}

/** The live records that a print, a draft or a filter refers to. A deleted one is absent. */
export interface PrintLinks {
  printer: Printer | null;
  project: Project | null;
  todo: Todo | null;
  spools: SpoolWithStock[];
}

export async function getPrintLinks(
  reader: DatabaseReader,
  { printerId, projectId, todoId, spoolIds }: PrintLinkIds,
): Promise<PrintLinks> {
  const [printer, project, todo, spools] = await Promise.all([
    printerId ? getLiveRecord(reader, 'printer', printerId) : null,
    projectId ? getLiveRecord(reader, 'project', projectId) : null,
    todoId ? getLiveRecord(reader, 'todo', todoId) : null,
    getSpools(reader, spoolIds),
  ]);
  return { printer, project, todo, spools };
}
