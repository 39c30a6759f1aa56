import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function BackupScreen(): ReactNode {
  return <ScreenHeader title="Backup" />;
}
