import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '@/components/common/Icon';
import type { TodoStatus } from '@/domain/records/todo';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { ICON_SIZE, useTheme } from '@/theme';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';

/** Eight dashes around a radius of 10. */
const DASH_LENGTHS = [3.7, 4.154];

interface TodoStatusIconProps {
  status: TodoStatus;
}

export function TodoStatusIcon({ status }: TodoStatusIconProps): ReactNode {
  const { colors } = useTheme();
  const { icon, tone } = TODO_STATUS_APPEARANCES[status];
  if (!isTodoOpen({ status })) {
    return <Icon icon={icon} color={tone} size={ICON_SIZE.lg} />;
  }

  // Lucide's dashed circles are eight shapes each, and every row of the open list has one.
  return (
    <Svg
      aria-hidden
      width={ICON_SIZE.lg}
      height={ICON_SIZE.lg}
      viewBox="-12 -12 24 24"
      fill="none"
      stroke={colors[tone]}
      strokeWidth={2}
    >
      <Circle r={10} strokeDasharray={DASH_LENGTHS} strokeDashoffset={1.85} strokeLinecap="round" />
      {status === 'printing' && <Circle r={1} />}
    </Svg>
  );
}
