import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SpoolListScreen(): ReactNode {
  return <ScreenHeader title="SpoolList" />;
}
