import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { TodoOverview } from '@/components/todos/TodoOverview';
import { defineTodoDetailQuery } from '@/hooks/todos/todoQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function TodoDetailScreen({ route }: ScreenProps<'TodoDetail'>): ReactNode {
  const detailQuery = useDatabaseQuery(defineTodoDetailQuery(route.params.todoId));

  return (
    <QueryBoundary query={detailQuery} recordName="to-do" header={<DetailHeader title="To-do" />}>
      {detail => <TodoOverview detail={detail} />}
    </QueryBoundary>
  );
}
