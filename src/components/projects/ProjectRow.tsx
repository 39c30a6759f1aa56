import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/common/ListRow';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import type { ProjectListItem } from '@/database/projects/listProjects';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { BudgetBar } from './BudgetBar';
import { ProjectBadge } from './ProjectBadge';

interface ProjectRowProps {
  project: ProjectListItem;
}

export function ProjectRow({ project }: ProjectRowProps): ReactNode {
  const { id, name, status, budget, printCount, printCost, openTodoCount } = project;
  const { navigate } = useAppNavigation();
  const actions = useProjectActions(project);
  const currency = useCurrency();

  return (
    <SwipeableRow recordId={id} title={name} actions={actions}>
      <ListRow
        leading={<ProjectBadge status={status} />}
        title={name}
        subtitle={joinDetails([
          formatCount(printCount, 'print'),
          openTodoCount > 0 && formatCount(openTodoCount, 'open to-do'),
        ])}
        value={budget === null ? formatMoney(printCost, currency) : undefined}
        onPress={() => navigate('ProjectDetail', { projectId: id })}
      >
        {budget !== null && (
          <View style={styles.budget}>
            <BudgetBar cost={printCost} budget={budget} costVariant="captionStrong" />
          </View>
        )}
      </ListRow>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({ budget: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
