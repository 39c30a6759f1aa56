import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { DurationField } from '@/components/form/DurationField';
import { FormRow } from '@/components/form/FormRow';
import { RecordField } from '@/components/form/RecordField';
import { AS_USER_EDIT } from '@/components/form/useEditorForm';
import { ProjectField } from '@/components/projects/ProjectField';
import { TodoPickerSheet } from '@/components/todos/TodoPickerSheet';
import type { PrintLinks } from '@/database/printJobs/getPrintLinks';
import type { Todo } from '@/domain/records/todo';
import { type PrintForm } from './printForm';

interface LinksSectionProps {
  form: PrintForm;
  links: PrintLinks;
}

export function LinksSection({ form, links }: LinksSectionProps): ReactNode {
  const { control } = form;

  function fillBlanksFromTodo(todo: Pick<Todo, 'title' | 'projectId'>): void {
    const { name, projectId } = form.getValues();
    form.setValue('name', name || todo.title, AS_USER_EDIT);
    form.setValue('projectId', projectId ?? todo.projectId, AS_USER_EDIT);
  }

  return (
    <Section title="Project and labour">
      <Card>
        <FormRow minFieldWidth={200}>
          <ProjectField control={control} name="projectId" label="Project" />
          <RecordField
            control={control}
            name="todoId"
            label="To-do"
            picker={TodoPickerSheet}
            valueText={links.todo?.title}
            isOptional
            onSelect={fillBlanksFromTodo}
          />
        </FormRow>
        <DurationField
          control={control}
          name="labourDurationMin"
          label="Hands-on time"
          hint="Labour is charged for this time. Left blank, it’s the whole print time."
        />
      </Card>
    </Section>
  );
}
