import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Section } from './Section';

interface NotesSectionProps {
  notes: string | null;
}

export function NotesSection({ notes }: NotesSectionProps): ReactNode {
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
