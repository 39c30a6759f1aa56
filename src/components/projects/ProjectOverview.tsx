import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/common/ActionMenu';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Section } from '@/components/common/Section';
import { FormRow } from '@/components/form/FormRow';
import { RecentPrints } from '@/components/prints/RecentPrints';
import type { ProjectDetail } from '@/database/projects/getProjectDetail';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ProjectCommissions } from './ProjectCommissions';
import { ProjectCostCard } from './ProjectCostCard';
import { ProjectSummary } from './ProjectSummary';
import { ProjectTodos } from './ProjectTodos';

export function ProjectOverview({ detail }: { detail: ProjectDetail }): ReactNode {
  const { project, printTotals, commissionTotals } = detail;
  const projectId = project.id;
  const { navigate, goBack } = useAppNavigation();
  const openEditor = useOpenEditor();
  const actions = useProjectActions(project, goBack);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Project">
          <IconButton
            icon={Pencil}
            label="Edit project"
            onPress={() => navigate('ProjectEditor', { projectId })}
          />
          <ActionMenu title={project.name} actions={actions} />
        </ScreenHeader>
      }
    >
      <ProjectSummary project={project} />
      <ProjectCostCard budget={project.budget} printTotals={printTotals} />
      <FormRow>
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
      </FormRow>
      {commissionTotals.commissionCount > 0 && <ProjectCommissions totals={commissionTotals} />}
      <ProjectTodos projectId={projectId} />
      <RecentPrints filter={{ projectId }} />
      {project.notes !== null && (
        <Section title="Notes">
          <Card>
            <AppText selectable>{project.notes}</AppText>
          </Card>
        </Section>
      )}
    </ScrollScreen>
  );
}
