import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SyncScreen(): ReactNode {
  return <ScreenHeader title="Sync" />;
}
