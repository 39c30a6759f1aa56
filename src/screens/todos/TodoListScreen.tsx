import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/common/ScreenHeader';

export function TodoListScreen(): ReactNode {
  return <ScreenHeader title="TodoList" />;
}
