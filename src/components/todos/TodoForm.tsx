import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { DeferredContent } from '@/components/common/DeferredContent';
import { Section } from '@/components/common/Section';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { DurationField } from '@/components/form/DurationField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormRow } from '@/components/form/FormRow';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { ProjectField } from '@/components/projects/ProjectField';
import { SpoolField } from '@/components/spools/SpoolField';
import { useSaveRecord } from '@/hooks/records/useSaveRecord';
import type { TodoEditorData } from '@/hooks/todos/todoEditorQuery';
import { LiveEstimate } from './LiveEstimate';
import { buildTodoInput, todoFormSchema } from './todoFormSchema';
import { TodoSlicerImport } from './TodoSlicerImport';
import { TODO_STATUS_OPTIONS } from './todoStatusAppearances';

interface TodoFormProps extends TodoEditorData {
  title: string;
  /** The project of a new to-do. */
  projectId?: string;
  /** The field that has the focus when the form opens. */
  focus?: 'agreedPrice';
}

export function TodoForm({
  title,
  todo,
  projectId,
  focus,
  printer,
  costSettings,
  recipients,
}: TodoFormProps): ReactNode {
  const form = useEditorForm(todoFormSchema, buildTodoInput(todo ?? { projectId }));
  const saveTodo = useSaveRecord('todo', todo?.id);
  const { control } = form;

  return (
    <EditorScreen
      title={title}
      form={form}
      onSave={saveTodo}
      footer={<LiveEstimate control={control} printer={printer} costSettings={costSettings} />}
    >
      <TodoSlicerImport form={form} />
      <Card>
        <TextField control={control} name="title" label="Title" autoFocus={todo === null} />
        <TextField
          control={control}
          name="recipient"
          label="Recipient"
          autoCapitalize="words"
          suggestions={recipients}
        />
        <FormRow>
          <DateField control={control} name="dueDate" label="Due date" isClearable />
          <NumberField control={control} name="quantity" label="Quantity" isInteger />
        </FormRow>
        <TextField
          control={control}
          name="modelRef"
          label="Model"
          placeholder="Link or file name"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <ProjectField control={control} name="projectId" label="Project" />
      </Card>
      <Section title="Estimate for one piece">
        <Card>
          <SpoolField control={control} name="spoolId" label="Spool" />
          <NumberField control={control} name="estimatedWeightG" label="Filament" unit="g" />
          <DurationField control={control} name="estimatedDurationMin" label="Print time" />
          <DurationField
            control={control}
            name="estimatedLabourDurationMin"
            label="Hands-on time"
            hint="If blank, labour is charged for the whole print time."
          />
        </Card>
      </Section>
      <DeferredContent>
        <Section title="Commission">
          <Card>
            <FormRow>
              <MoneyField
                control={control}
                name="agreedPrice"
                label="Agreed price"
                hint="For all pieces."
                autoFocus={focus === 'agreedPrice'}
                currency={costSettings.currency}
              />
              <DateField
                control={control}
                name="paidOn"
                label="Paid on"
                isClearable
                deps={['agreedPrice']}
              />
            </FormRow>
          </Card>
        </Section>
        <Section title="Status">
          <Card>
            <ChoiceField
              control={control}
              name="status"
              label="Status"
              options={TODO_STATUS_OPTIONS}
              isLabelHidden
            />
          </Card>
        </Section>
      </DeferredContent>
    </EditorScreen>
  );
}
