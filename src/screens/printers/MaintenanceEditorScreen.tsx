import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function MaintenanceEditorScreen(): ReactNode {
  return <ScreenHeader title="MaintenanceEditor" />;
}
