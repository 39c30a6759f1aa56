import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function AdjustWeightScreen(): ReactNode {
  return <ScreenHeader title="AdjustWeight" />;
}
