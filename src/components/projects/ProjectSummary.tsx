import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { DetailHero } from '@/components/common/DetailHero';
import { HeroIcon } from '@/components/common/HeroIcon';
import { StatusPill } from '@/components/common/StatusPill';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Project } from '@/domain/records/project';
import { formatFullDate, formatShortDate, toLocalDate } from '@/utils/formatDate';
import { PROJECT_STATUS_APPEARANCES } from './projectStatusAppearances';

function describeDates({ startDate, endDate }: Project, nowMs: number): string | null {
  if (startDate && endDate && !isSameYear(toLocalDate(startDate), toLocalDate(endDate))) {
    return `${formatFullDate(startDate)} – ${formatFullDate(endDate)}`;
  }
  const start = startDate && formatShortDate(startDate, nowMs);
  const end = endDate && formatShortDate(endDate, nowMs);
  if (start && end) {
    return `${start} – ${end}`;
  }
  return start ? `From ${start}` : end && `Until ${end}`;
}

interface ProjectSummaryProps {
  project: Project;
}

export function ProjectSummary({ project }: ProjectSummaryProps): ReactNode {
  const todayMs = useStartOfToday();
  const appearance = PROJECT_STATUS_APPEARANCES[project.status];

  return (
    <DetailHero
      picture={<HeroIcon icon={appearance.icon} tone={appearance.tone} />}
      title={project.name}
      subtitle={describeDates(project, todayMs)}
    >
      <StatusPill label={appearance.label} tone={appearance.tone} />
    </DetailHero>
  );
}
