import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function ProjectDetailScreen(): ReactNode {
  return <ScreenHeader title="ProjectDetail" />;
}
