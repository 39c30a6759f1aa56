import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Columns, LIST_MIN_WIDTH } from '@/components/common/Columns';
import { DetailScreen } from '@/components/common/DetailScreen';
import { NotesSection } from '@/components/common/NotesSection';
import { Section } from '@/components/common/Section';
import { RecentPrints } from '@/components/prints/RecentPrints';
import type { ProjectDetail } from '@/database/projects/getProjectDetail';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProjectCommissions } from './ProjectCommissions';
import { ProjectCostCard } from './ProjectCostCard';
import { ProjectSummary } from './ProjectSummary';
import { ProjectTodos } from './ProjectTodos';

interface ProjectOverviewProps {
  detail: ProjectDetail;
}

export function ProjectOverview({ detail }: ProjectOverviewProps): ReactNode {
  const { project, printTotals, commissionTotals } = detail;
  const projectId = project.id;
  const { navigate, goBack } = useAppNavigation();
  const openEditor = useOpenEditor();
  const actions = useProjectActions(project, goBack);

  return (
    <DetailScreen
      title="Project"
      hero={<ProjectSummary project={project} />}
      editLabel="Edit project"
      onEdit={() => navigate('ProjectEditor', { projectId })}
      menuTitle={project.name}
      menuActions={actions}
    >
      <ButtonRow>
        <Button
          label="Log print"
          icon={Plus}
          onPress={() => openEditor('printJob', 'PrintEditor', { projectId })}
        />
        <Button
          label="Add to-do"
          icon={ListChecks}
          variant="secondary"
          onPress={() => openEditor('todo', 'TodoEditor', { projectId })}
        />
      </ButtonRow>
      <Columns
        first={
          <Section title="Cost">
            <ProjectCostCard budget={project.budget} printTotals={printTotals} />
          </Section>
        }
        second={
          commissionTotals.commissionCount > 0 && <ProjectCommissions totals={commissionTotals} />
        }
      />
      <Columns
        minColumnWidth={LIST_MIN_WIDTH}
        first={<ProjectTodos projectId={projectId} />}
        second={<RecentPrints filter={{ projectId }} />}
      />
      <NotesSection notes={project.notes} />
    </DetailScreen>
  );
}
