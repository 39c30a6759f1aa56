import type { ReactNode } from 'react';

import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { CostSettingsForm } from '@/components/settings/CostSettingsForm';
import { getCostSettings } from '@/database/costSettings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function CostSettingsScreen(): ReactNode {
  const settingsQuery = useDatabaseQuery(['costSettingsEditor'], getCostSettings, {
    isUncached: true,
  });
  return (
    <QueryBoundary query={settingsQuery} header={<EditorHeader title="Cost settings" />}>
      {settings => <CostSettingsForm settings={settings} />}
    </QueryBoundary>
  );
}
