import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrinterEditorScreen(): ReactNode {
  return <ScreenHeader title="PrinterEditor" />;
}
