import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { PrintLinks } from '@/database/printJobs/getPrintLinks';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface PrintLinkSectionProps {
  links: PrintLinks;
}

export function PrintLinkSection({
  links: { printer, project, todo },
}: PrintLinkSectionProps): ReactNode {
  const { navigate } = useAppNavigation();
  if (!printer && !project && !todo) {
    return null;
  }

  return (
    <Section title="Linked to">
      <ListCard>
        {printer && (
          <ListRow
            icon={Printer}
            title={printer.name}
            subtitle="Printer"
            hasChevron
            onPress={() => navigate('PrinterDetail', { printerId: printer.id })}
          />
        )}
        {project && (
          <ListRow
            icon={FolderKanban}
            title={project.name}
            subtitle="Project"
            hasChevron
            onPress={() => navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
        {todo && (
          <ListRow
            icon={ListChecks}
            title={todo.title}
            subtitle={todo.recipient ? `To-do for ${todo.recipient}` : 'To-do'}
            hasChevron
            onPress={() => navigate('TodoDetail', { todoId: todo.id })}
          />
        )}
      </ListCard>
    </Section>
  );
}
