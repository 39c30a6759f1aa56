import { getCostSettings } from '@/database/costSettings';
import type { DatabaseReader } from '@/database/Database';
import { getLastUsedPrinter } from '@/database/printers/getLastUsedPrinter';
import {
  getLinkedPrintTotals,
  type LinkedPrintTotals,
} from '@/database/printJobs/getLinkedPrintTotals';
import { getLiveRecord } from '@/database/records/readRecords';
import { getSpool } from '@/database/spools/readSpools';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import type { Project } from '@/domain/records/project';
import type { SpoolWithStock } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';

export interface TodoDetail {
  /** Its `spoolId` and `projectId` are null once those records are deleted. */
  todo: Todo;
  spool: SpoolWithStock | null;
  project: Project | null;
  /** The printer that "Start print" would choose, whose rates the estimate uses. */
  printer: Printer | null;
  costSettings: CostSettingsFields;
  printTotals: LinkedPrintTotals;
}

export async function getTodoDetail(
  reader: DatabaseReader,
  todoId: string,
): Promise<TodoDetail | null> {
  const todo = await getLiveRecord(reader, 'todo', todoId);
  if (!todo) {
    return null;
  }
  const [spool, project, printer, costSettings, printTotals] = await Promise.all([
    todo.spoolId === null ? null : getSpool(reader, todo.spoolId),
    todo.projectId === null ? null : getLiveRecord(reader, 'project', todo.projectId),
    getLastUsedPrinter(reader),
    getCostSettings(reader),
    getLinkedPrintTotals(reader, 'todoId', todoId),
  ]);
  return {
    todo: { ...todo, spoolId: spool?.id ?? null, projectId: project?.id ?? null },
    spool,
    project,
    printer,
    costSettings,
    printTotals,
  };
}
