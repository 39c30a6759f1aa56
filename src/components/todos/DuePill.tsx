import type { ReactNode } from 'react';
import { StatusPill } from '@/components/common/StatusPill';
import { useStartOfToday } from '@/contexts/TodayContext';
import { countDaysUntil } from '@/domain/todos/todoGroup';
import { formatDate, toCalendarDate } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

interface DuePillProps {
  dueDate: string;
}

export function DuePill({ dueDate }: DuePillProps): ReactNode {
  const todayMs = useStartOfToday();
  const dayCount = countDaysUntil(dueDate, toCalendarDate(todayMs));

  if (dayCount < 0) {
    return <StatusPill tone="error" label={`${formatCount(-dayCount, 'day')} late`} />;
  }
  if (dayCount === 0) {
    return <StatusPill tone="error" label="Due today" />;
  }

  return (
    <StatusPill
      tone={dayCount === 1 ? 'warning' : 'neutral'}
      label={formatDate(dueDate, todayMs)}
    />
  );
}
