import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { CostSettingsForm } from '@/components/settings/CostSettingsForm';
import { getCostSettings } from '@/database/costSettings';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';

export function CostSettingsScreen(): ReactNode {
  const settingsQuery = useEditorQuery(['costSettingsEditor'], getCostSettings);
  return (
    <QueryBoundary query={settingsQuery} header={<EditorHeader title="Cost settings" />}>
      {settings => <CostSettingsForm settings={settings} />}
    </QueryBoundary>
  );
}
