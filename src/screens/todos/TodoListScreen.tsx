import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/common/CardList';
import { ListScreenHeader } from '@/components/common/ListScreenHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { TodoFilterBar } from '@/components/todos/TodoFilterBar';
import { TodoListEmptyState } from '@/components/todos/TodoListEmptyState';
import { TodoRow } from '@/components/todos/TodoRow';
import { buildTodoSections } from '@/components/todos/todoSections';
import { UnpaidBanner } from '@/components/todos/UnpaidBanner';
import { useStartOfToday } from '@/contexts/TodayContext';
import { DEFAULT_TODO_STATUS_FILTER } from '@/database/todos/listTodos';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { defineTodoCountsQuery, defineTodoListQuery } from '@/hooks/todos/todoQueries';
import { useDatabaseQuery, usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { toCalendarDate } from '@/utils/formatDate';

export function TodoListScreen({ route }: ScreenProps<'TodoList'>): ReactNode {
  const filter = route.params?.status ?? DEFAULT_TODO_STATUS_FILTER;
  const [searchText, setSearchText] = useState('');
  const { navigate } = useAppNavigation();
  const openEditor = useOpenEditor();
  const today = toCalendarDate(useStartOfToday());
  const todosQuery = usePagedDatabaseQuery(defineTodoListQuery({ status: filter, searchText }));
  const counts = useDatabaseQuery(defineTodoCountsQuery()).data;
  const sections = useMemo(
    () => buildTodoSections(todosQuery.data ?? [], today),
    [todosQuery.data, today],
  );

  const addTodo = (): void => openEditor('todo', 'TodoEditor');

  return (
    <Screen header={<ListScreenHeader title="To-dos" addLabel="Add to-do" onAdd={addTodo} />}>
      <CardList
        sections={sections}
        renderItem={todo => <TodoRow todo={todo} />}
        onEndReached={todosQuery.loadNextPage}
        header={
          counts?.totalCount !== 0 && (
            <>
              <SearchField
                placeholder="Search title or recipient"
                value={searchText}
                onChangeText={setSearchText}
              />
              <TodoFilterBar
                filter={filter}
                counts={counts}
                onChange={status => navigate('TodoList', { status })}
              />
              {filter === 'unpaid' && counts && <UnpaidBanner counts={counts} />}
            </>
          )
        }
        empty={
          <QueryBoundary query={todosQuery}>
            {() =>
              counts && (
                <TodoListEmptyState
                  hasTodos={counts.totalCount > 0}
                  filter={filter}
                  isSearching={searchText.trim() !== ''}
                  onAdd={addTodo}
                  onShowAll={() => navigate('TodoList', { status: 'all' })}
                  onClearSearch={() => setSearchText('')}
                />
              )
            }
          </QueryBoundary>
        }
      />
    </Screen>
  );
}
