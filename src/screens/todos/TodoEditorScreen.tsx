import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function TodoEditorScreen(): ReactNode {
  return <ScreenHeader title="TodoEditor" />;
}
