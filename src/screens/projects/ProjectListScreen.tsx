import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function ProjectListScreen(): ReactNode {
  return <ScreenHeader title="ProjectList" />;
}
