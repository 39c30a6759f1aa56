import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function SpoolEditorScreen(): ReactNode {
  return <ScreenHeader title="SpoolEditor" />;
}
