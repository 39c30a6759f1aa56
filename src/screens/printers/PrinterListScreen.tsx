import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrinterListScreen(): ReactNode {
  return <ScreenHeader title="PrinterList" />;
}
