import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { SPACING, useIsWideLayout } from '@/theme';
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
  const settingsGrid = settingEntries.length > 0 && (
    <KeyValueGrid entries={settingEntries} columnCount={isWide ? 2 : 3} />
  );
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
      <View style={styles.cardRow}>
        <Card style={styles.costCard}>
          <CostBreakdown print={printJob} onOpenCostSettings={() => navigate('CostSettings')} />
        </Card>
        {isWide && settingsGrid && (
          <Card style={styles.settingsCard}>
            <AppText role="heading" aria-level={2} variant="overline" color="textSecondary">
              Settings
            </AppText>
            {settingsGrid}
          </Card>
        )}
      </View>
      <PrintUsageSection detail={detail} />
      {!isWide && settingsGrid && (
        <Section title="Settings">
          <Card>{settingsGrid}</Card>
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

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  costCard: { flexGrow: 3, flexShrink: 1, flexBasis: 300 },
  settingsCard: { flexGrow: 1, flexShrink: 1, flexBasis: 220, gap: SPACING.md },
});
