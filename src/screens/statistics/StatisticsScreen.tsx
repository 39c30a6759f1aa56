import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function StatisticsScreen(): ReactNode {
  return <ScreenHeader title="Statistics" />;
}
