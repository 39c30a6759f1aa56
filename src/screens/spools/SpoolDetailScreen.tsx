import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SpoolDetailScreen(): ReactNode {
  return <ScreenHeader title="SpoolDetail" />;
}
