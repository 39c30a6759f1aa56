import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormRow } from '@/components/form/FormRow';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { useEditorForm } from '@/components/form/useEditorForm';
import type { ProjectFields } from '@/domain/records/project';
import { useSaveRecord } from '@/hooks/records/useSaveRecord';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { buildProjectInput, projectFormSchema } from './projectFormSchema';
import { PROJECT_STATUS_OPTIONS } from './projectStatusAppearances';

interface ProjectFormProps {
  title: string;
  projectId: string | undefined;
  initialFields: Partial<ProjectFields>;
}

export function ProjectForm({ title, projectId, initialFields }: ProjectFormProps): ReactNode {
  const form = useEditorForm(projectFormSchema, buildProjectInput(initialFields));
  const saveProject = useSaveRecord('project', projectId);
  const currency = useCurrency();
  const { control } = form;

  return (
    <EditorScreen title={title} form={form} onSave={saveProject}>
      <Card>
        <TextField control={control} name="name" label="Name" autoFocus={projectId === undefined} />
        <FormRow>
          <DateField
            control={control}
            name="startDate"
            label="Start date"
            isClearable
            deps={['endDate']}
          />
          <DateField control={control} name="endDate" label="End date" isClearable />
        </FormRow>
        <MoneyField
          control={control}
          name="budget"
          label="Budget"
          hint="Failed prints count too."
          currency={currency}
        />
        <ChoiceField
          control={control}
          name="status"
          label="Status"
          options={PROJECT_STATUS_OPTIONS}
        />
        <TextField control={control} name="notes" label="Notes" multiline />
      </Card>
    </EditorScreen>
  );
}
