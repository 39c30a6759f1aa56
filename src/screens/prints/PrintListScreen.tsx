import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PrintListScreen(): ReactNode {
  return <ScreenHeader title="PrintList" />;
}
