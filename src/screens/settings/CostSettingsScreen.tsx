import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function CostSettingsScreen(): ReactNode {
  return <ScreenHeader title="CostSettings" />;
}
