import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/common/ActionMenu';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Section } from '@/components/common/Section';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import type { PrintDetail } from '@/database/printJobs/getPrintDetail';
import { usePrintActions } from '@/hooks/usePrintActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { CostBreakdown } from './CostBreakdown';
import { OUTCOME_STYLES } from './outcomeStyles';
import { PrintLinkSection } from './PrintLinkSection';
import { listSettingEntries } from './printSettings';
import { PrintSummary } from './PrintSummary';
import { PrintUsageSection } from './PrintUsageSection';

interface PrintDetailViewProps {
  detail: PrintDetail;
}

export function PrintDetailView({ detail }: PrintDetailViewProps): ReactNode {
  const { navigate, goBack } = useAppNavigation();
  const { logPrint, deletePrint } = usePrintActions();
  const { printJob } = detail;
  const { tone, icon } = OUTCOME_STYLES[printJob.outcome];
  const settingEntries = listSettingEntries(printJob);
  const duplicatePrint = (): void => logPrint({ duplicateOfId: printJob.id });

  const header = (
    <ScreenHeader title="Print">
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => navigate('PrintEditor', { printJobId: printJob.id })}
      />
      <ActionMenu
        title={printJob.name}
        actions={[
          { label: 'Duplicate', icon: Copy, onPress: duplicatePrint },
          {
            label: 'Delete',
            icon: Trash,
            tone: 'error',
            onPress: () => deletePrint(printJob.id, goBack),
          },
        ]}
      />
    </ScreenHeader>
  );

  return (
    <ScrollScreen header={header}>
      <PrintSummary detail={detail} />
      <PhotoCarousel printJobId={printJob.id} />
      {printJob.failureNote !== null && (
        <Banner tone={tone} icon={icon} title="What went wrong" message={printJob.failureNote} />
      )}
      <Card>
        <CostBreakdown print={printJob} onOpenCostSettings={() => navigate('CostSettings')} />
      </Card>
      <PrintUsageSection detail={detail} />
      {settingEntries.length > 0 && (
        <Section title="Settings">
          <Card>
            <KeyValueGrid entries={settingEntries} />
          </Card>
        </Section>
      )}
      {printJob.notes !== null && (
        <Section title="Notes">
          <Card>
            <AppText selectable>{printJob.notes}</AppText>
          </Card>
        </Section>
      )}
      <PrintLinkSection links={detail} />
      <Button
        variant="secondary"
        icon={Copy}
        label="Duplicate as new print"
        onPress={duplicatePrint}
      />
    </ScrollScreen>
  );
}
