import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SpoolImportScreen(): ReactNode {
  return <ScreenHeader title="SpoolImport" />;
}
