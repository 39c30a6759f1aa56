import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { ProjectBadge } from '@/components/projects/ProjectBadge';
import { SpoolStockGauge } from '@/components/spools/SpoolStockGauge';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { useRunAction } from '@/hooks/useRunAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatGrams } from '@/utils/formatNumber';

const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;
const BADGE_SIZE = 36;

interface TodoLinksSectionProps {
  detail: TodoDetail;
}

/** The to-do's spool, project and model. */
export function TodoLinksSection({ detail }: TodoLinksSectionProps): ReactNode {
  const {
    spool,
    project,
    todo: { modelRef },
  } = detail;
  const { navigate } = useAppNavigation();
  const runAction = useRunAction();
  const isModelLink = modelRef !== null && WEB_URL_PATTERN.test(modelRef);

  if (!spool && !project && modelRef === null) {
    return null;
  }

  return (
    <Section title="Details">
      <ListCard>
        {spool && (
          <ListRow
            leading={<SpoolStockGauge spool={spool} size={BADGE_SIZE} />}
            title={spool.colorName}
            subtitle={describeSpool(spool)}
            value={spool.archived ? 'Archived' : formatGrams(spool.remainingG)}
            hasChevron
            onPress={() => navigate('SpoolDetail', { spoolId: spool.id })}
          />
        )}
        {project && (
          <ListRow
            leading={<ProjectBadge status={project.status} />}
            title={project.name}
            subtitle="Project"
            hasChevron
            onPress={() => navigate('ProjectDetail', { projectId: project.id })}
          />
        )}
        {modelRef !== null && (
          <ListRow
            leading={<IconBadge icon={Box} tone="neutral" />}
            title="Model"
            subtitle={modelRef}
            role="link"
            hasChevron={isModelLink}
            onPress={isModelLink ? () => runAction(() => Linking.openURL(modelRef)) : undefined}
          />
        )}
      </ListCard>
    </Section>
  );
}
