import { useState, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListCard } from '@/components/common/ListCard';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { TodoRow } from '@/components/todos/TodoRow';
import { useProjectTodos } from '@/hooks/todos/todoQueries';

const INITIAL_TODO_COUNT = 5;
const TODO_COUNT_STEP = 20;

interface ProjectTodosProps {
  projectId: string;
}

export function ProjectTodos({ projectId }: ProjectTodosProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_TODO_COUNT);
  // The extra row tells whether there are more.
  const todosQuery = useProjectTodos(projectId, visibleCount + 1);

  return (
    <Section title="To-dos">
      <QueryBoundary query={todosQuery}>
        {todos =>
          todos.length === 0 ? (
            <Card>
              <AppText color="textSecondary">Nothing planned yet.</AppText>
            </Card>
          ) : (
            <ListCard>
              {todos.slice(0, visibleCount).map(todo => (
                <TodoRow key={todo.id} todo={todo} isProjectHidden />
              ))}
              {todos.length > visibleCount && (
                <Button
                  variant="text"
                  label="Show more to-dos"
                  onPress={() => setVisibleCount(visibleCount + TODO_COUNT_STEP)}
                />
              )}
            </ListCard>
          )
        }
      </QueryBoundary>
    </Section>
  );
}
