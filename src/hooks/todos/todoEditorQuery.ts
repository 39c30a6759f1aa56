import { getCostSettings } from '@/database/costSettings';
import { getLastUsedPrinter } from '@/database/printers/getLastUsedPrinter';
import { getLiveRecord } from '@/database/records/readRecords';
import { listRecipients } from '@/database/todos/listRecipients';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import type { Todo } from '@/domain/records/todo';
import type { QueryDefinition } from '@/hooks/queryOptions';

export interface TodoEditorData {
  todo: Todo | null;
  printer: Printer | null;
  costSettings: CostSettingsFields;
  recipients: string[];
}

/** The data is null if `todoId` names a to-do that no longer exists. */
export function defineTodoEditorQuery(todoId?: string): QueryDefinition<TodoEditorData | null> {
  return {
    key: ['todoEditor', todoId],
    read: async database => {
      const [todo, printer, costSettings, recipients] = await Promise.all([
        todoId ? getLiveRecord(database, 'todo', todoId) : null,
        getLastUsedPrinter(database),
        getCostSettings(database),
        listRecipients(database),
      ]);
      return todoId && !todo ? null : { todo, printer, costSettings, recipients };
    },
  };
}
