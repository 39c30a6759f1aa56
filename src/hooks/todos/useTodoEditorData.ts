import type { UseQueryResult } from '@tanstack/react-query';
import { getCostSettings } from '@/database/costSettings';
import { getLastUsedPrinter } from '@/database/printers/getLastUsedPrinter';
import { getLiveRecord } from '@/database/records/readRecords';
import { listRecipients } from '@/database/todos/listRecipients';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import type { Todo } from '@/domain/records/todo';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';

export interface TodoEditorData {
  todo: Todo | null;
  printer: Printer | null;
  costSettings: CostSettingsFields;
  recipients: string[];
}

/** The data is null if `todoId` names a to-do that no longer exists. */
export function useTodoEditorData(todoId?: string): UseQueryResult<TodoEditorData | null> {
  return useEditorQuery(['todoEditor', todoId], async database => {
    const [todo, printer, costSettings, recipients] = await Promise.all([
      todoId ? getLiveRecord(database, 'todo', todoId) : null,
      getLastUsedPrinter(database),
      getCostSettings(database),
      listRecipients(database),
    ]);
    return todoId && !todo ? null : { todo, printer, costSettings, recipients };
  });
}
