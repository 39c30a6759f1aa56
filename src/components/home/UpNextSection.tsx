import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { TodoRow } from '@/components/todos/TodoRow';
import { useNextTodos } from '@/hooks/todos/todoQueries';
import { SECTION_ICONS } from '@/navigation/sectionIcons';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MAX_TODO_COUNT = 3;

export function UpNextSection(): ReactNode {
  const { navigate } = useAppNavigation();
  const todosQuery = useNextTodos(MAX_TODO_COUNT);
  const openTodos = (): void => navigate('TodoList', { status: 'open' });
  const action = { label: 'See all', accessibilityLabel: 'See all to-dos', onPress: openTodos };

  return (
    <Section title="Up next" action={todosQuery.data?.length ? action : undefined}>
      <QueryBoundary query={todosQuery}>
        {todos => (
          <ListCard>
            {todos.map(todo => (
              <TodoRow key={todo.id} todo={todo} />
            ))}
            {todos.length === 0 && (
              <ListRow
                leading={<IconBadge icon={SECTION_ICONS.TodoList} tone="neutral" />}
                title="Nothing planned"
                subtitle="Prints you plan show here by due date"
                hasChevron
                onPress={openTodos}
              />
            )}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
