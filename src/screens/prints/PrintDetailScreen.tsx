import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrintDetailScreen(): ReactNode {
  return <ScreenHeader title="PrintDetail" />;
}
