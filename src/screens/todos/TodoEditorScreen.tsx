import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { TodoForm } from '@/components/todos/TodoForm';
import { defineTodoEditorQuery } from '@/hooks/todos/todoEditorQuery';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function TodoEditorScreen({ route }: ScreenProps<'TodoEditor'>): ReactNode {
  const { todoId, projectId, focus } = route.params ?? {};
  const title = todoId ? 'Edit to-do' : 'Add to-do';
  const dataQuery = useEditorQuery(defineTodoEditorQuery(todoId));

  return (
    <QueryBoundary query={dataQuery} recordName="to-do" header={<EditorHeader title={title} />}>
      {data => <TodoForm {...data} title={title} projectId={projectId} focus={focus} />}
    </QueryBoundary>
  );
}
