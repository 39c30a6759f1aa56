import type { ReactNode } from 'react';
import { useIsWideLayout } from '@/theme';
import { Section } from './Section';

interface ColumnSectionProps {
  title: string;
  children: ReactNode;
}

/** A section with a title in the wide layout only, where it aligns with the other column's. */
export function ColumnSection({ title, children }: ColumnSectionProps): ReactNode {
  return useIsWideLayout() ? <Section title={title}>{children}</Section> : children;
}
