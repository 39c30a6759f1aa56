import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function ProjectEditorScreen(): ReactNode {
  return <ScreenHeader title="ProjectEditor" />;
}
