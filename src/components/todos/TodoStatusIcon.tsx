import type { ReactNode } from 'react';
import { Icon } from '@/components/common/Icon';
import type { TodoStatus } from '@/domain/records/todo';
import { ICON_SIZE } from '@/theme';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';

interface TodoStatusIconProps {
  status: TodoStatus;
}

export function TodoStatusIcon({ status }: TodoStatusIconProps): ReactNode {
  const { icon, tone } = TODO_STATUS_APPEARANCES[status];

  return <Icon icon={icon} color={tone} size={ICON_SIZE.lg} />;
}
