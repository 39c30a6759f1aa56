import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import { listProjects, type ProjectListItem } from '@/database/projects/listProjects';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { ProjectBadge } from './ProjectBadge';
import { PROJECT_STATUS_APPEARANCES } from './projectStatusAppearances';

function buildProjectOption({ id, name, status, printCount }: ProjectListItem): PickerOption {
  return {
    value: id,
    label: name,
    description: joinDetails([
      PROJECT_STATUS_APPEARANCES[status].label,
      formatCount(printCount, 'print'),
    ]),
    renderLeading: () => <ProjectBadge status={status} />,
  };
}

export function ProjectPickerSheet(props: RecordPickerProps<ProjectListItem>): ReactNode {
  const excludesArchived = !props.includesArchived;

  return (
    <RecordPickerSheet
      {...props}
      recordName="project"
      readPage={(reader, searchText, range) =>
        listProjects(reader, { searchText, excludesArchived }, range)
      }
      buildOption={buildProjectOption}
    />
  );
}
