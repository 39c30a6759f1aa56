import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function MoreScreen(): ReactNode {
  return <ScreenHeader title="More" />;
}
