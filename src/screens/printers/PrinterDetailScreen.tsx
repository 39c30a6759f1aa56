import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrinterDetailScreen(): ReactNode {
  return <ScreenHeader title="PrinterDetail" />;
}
