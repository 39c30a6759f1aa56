import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { SECTION_ICONS } from './sectionIcons';

const PLACEHOLDERS: Record<string, ComponentProps<typeof EmptyState>> = {
  PrintList: {
    icon: SECTION_ICONS.PrintList,
    title: 'No print selected',
    message: 'A print’s cost, settings and photos show here.',
  },
  SpoolList: {
    icon: SECTION_ICONS.SpoolList,
    title: 'No spool selected',
    message: 'A spool’s stock and history show here.',
  },
  TodoList: {
    icon: SECTION_ICONS.TodoList,
    title: 'No to-do selected',
    message: 'A to-do’s estimate and quote show here.',
  },
  PrinterList: {
    icon: SECTION_ICONS.PrinterList,
    title: 'No printer selected',
    message: 'A printer’s jobs and maintenance show here.',
  },
  ProjectList: {
    icon: SECTION_ICONS.ProjectList,
    title: 'No project selected',
    message: 'A project’s prints and budget show here.',
  },
};

interface DetailPlaceholderProps {
  listName: string;
}

export function DetailPlaceholder({ listName }: DetailPlaceholderProps): ReactNode {
  const placeholder = PLACEHOLDERS[listName];
  return placeholder && <EmptyState tone="neutral" {...placeholder} />;
}
