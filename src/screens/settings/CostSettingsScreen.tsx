import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { CostSettingsForm } from '@/components/settings/CostSettingsForm';
import { defineCostSettingsEditorQuery } from '@/hooks/settings/costSettingsQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';

export function CostSettingsScreen(): ReactNode {
  const settingsQuery = useEditorQuery(defineCostSettingsEditorQuery());

  return (
    <QueryBoundary query={settingsQuery} header={<EditorHeader title="Cost settings" />}>
      {settings => <CostSettingsForm settings={settings} />}
    </QueryBoundary>
  );
}
