import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrintEditorScreen(): ReactNode {
  return <ScreenHeader title="PrintEditor" />;
}
