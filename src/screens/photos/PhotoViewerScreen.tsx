import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function PhotoViewerScreen(): ReactNode {
  return <ScreenHeader title="PhotoViewer" />;
}
