import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function HomeScreen(): ReactNode {
  return <ScreenHeader title="Home" />;
}
