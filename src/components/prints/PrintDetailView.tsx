import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { ColumnSection } from '@/components/common/ColumnSection';
import { DeferredContent } from '@/components/common/DeferredContent';
import { DetailScreen } from '@/components/common/DetailScreen';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { NotesSection } from '@/components/common/NotesSection';
import { Section } from '@/components/common/Section';
import { PhotoCarousel } from '@/components/photos/PhotoCarousel';
import type { PrintDetail } from '@/database/printJobs/getPrintDetail';
import { usePrintActions } from '@/hooks/prints/usePrintActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsWideLayout } from '@/theme';
import { CostBreakdown } from './CostBreakdown';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';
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
  const isWide = useIsWideLayout();
  const { printJob } = detail;
  const { tone, icon } = OUTCOME_APPEARANCES[printJob.outcome];
  const settingEntries = listSettingEntries(printJob);
  const duplicatePrint = (): void => logPrint({ duplicateOfId: printJob.id });

  return (
    <DetailScreen
      title="Print"
      hero={<PrintSummary detail={detail} />}
      editLabel="Edit"
      onEdit={() => navigate('PrintEditor', { printJobId: printJob.id })}
      menuTitle={printJob.name}
      menuActions={[
        { label: 'Duplicate', icon: Copy, onPress: duplicatePrint },
        {
          label: 'Delete',
          icon: Trash,
          tone: 'error',
          onPress: () => deletePrint(printJob.id, goBack),
        },
      ]}
    >
      {printJob.failureNote !== null && (
        <Banner tone={tone} icon={icon} title="What went wrong" message={printJob.failureNote} />
      )}
      <Columns
        first={
          <>
            <PhotoCarousel printJobId={printJob.id} />
            <ColumnSection title="Cost and price">
              <Card>
                <CostBreakdown
                  print={printJob}
                  onOpenCostSettings={() => navigate('CostSettings')}
                />
              </Card>
            </ColumnSection>
          </>
        }
        second={
          <>
            <PrintUsageSection detail={detail} />
            {settingEntries.length > 0 && (
              <Section title="Settings">
                <Card>
                  <KeyValueGrid entries={settingEntries} columnCount={isWide ? 2 : 3} />
                </Card>
              </Section>
            )}
            <NotesSection notes={printJob.notes} />
            <DeferredContent>
              <PrintLinkSection links={detail} />
              <Button
                variant="secondary"
                icon={Copy}
                label="Duplicate as new print"
                onPress={duplicatePrint}
              />
            </DeferredContent>
          </>
        }
      />
    </DetailScreen>
  );
}
