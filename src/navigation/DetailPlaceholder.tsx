import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';

import { SECTION_ICONS } from './sectionIcons';

const PLACEHOLDERS: Record<string, ComponentProps<typeof EmptyState>> = {
  PrintList: {
    icon: SECTION_ICONS.PrintList,
    title: 'No print selected',
    message: 'Pick a print to see its cost, settings and photos.',
  },
  SpoolList: {
    icon: SECTION_ICONS.SpoolList,
    title: 'No spool selected',
    message: 'Pick a spool to see what is left and where the rest went.',
  },
  TodoList: {
    icon: SECTION_ICONS.TodoList,
    title: 'No to-do selected',
    message: 'Pick a to-do to see its quote or start the print.',
  },
  PrinterList: {
    icon: SECTION_ICONS.PrinterList,
    title: 'No printer selected',
    message: 'Pick a printer to see its hours, jobs and maintenance.',
  },
  ProjectList: {
    icon: SECTION_ICONS.ProjectList,
    title: 'No project selected',
    message: 'Pick a project to see its prints, to-dos and budget.',
  },
};

export function DetailPlaceholder({ listName }: { listName: string }): ReactNode {
  const placeholder = PLACEHOLDERS[listName];
  return placeholder && <EmptyState tone="neutral" {...placeholder} />;
}
