import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SettingsScreen(): ReactNode {
  return <ScreenHeader title="Settings" />;
}
