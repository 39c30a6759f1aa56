import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function TodoDetailScreen(): ReactNode {
  return <ScreenHeader title="TodoDetail" />;
}
