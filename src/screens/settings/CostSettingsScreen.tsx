import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { CostSettingsForm } from '@/components/settings/CostSettingsForm';
import { useCostSettingsEditorData } from '@/hooks/settings/useCostSettings';

export function CostSettingsScreen(): ReactNode {
  const settingsQuery = useCostSettingsEditorData();

  return (
    <QueryBoundary query={settingsQuery} header={<EditorHeader title="Cost settings" />}>
      {settings => <CostSettingsForm settings={settings} />}
    </QueryBoundary>
  );
}
