import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Section } from './Section';

export function NotesSection({ notes }: { notes: string | null }): ReactNode {
  return (
    notes !== null && (
      <Section title="Notes">
        <Card>
          <AppText selectable>{notes}</AppText>
        </Card>
      </Section>
    )
  );
}
