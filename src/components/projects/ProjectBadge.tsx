import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import type { ProjectStatus } from '@/domain/records/project';
import { PROJECT_STATUS_APPEARANCES } from './projectStatusAppearances';

interface ProjectBadgeProps {
  status: ProjectStatus;
}

export function ProjectBadge({ status }: ProjectBadgeProps): ReactNode {
  const { icon, tone } = PROJECT_STATUS_APPEARANCES[status];

  return <IconBadge icon={icon} tone={tone} />;
}
