import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { StatTile } from '@/components/common/StatTile';
import { TileRow } from '@/components/common/TileRow';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { calculateSuccessRate, countJobs } from '@/domain/successRate';
import { usePrinterActions } from '@/hooks/usePrinterActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { formatHoursValue, formatNumber, formatPercent } from '@/utils/formatNumber';
import { describePrinter } from './describePrinter';
import { PrinterPicture } from './PrinterPicture';
import { PrinterStatusPill } from './PrinterStatusPill';

interface PrinterOverviewProps {
  printer: PrinterSummary;
}

export function PrinterOverview({ printer }: PrinterOverviewProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { logPrint, toggleArchived } = usePrinterActions();
  const { id: printerId, outcomeCounts, archived } = printer;

  return (
    <>
      <View style={styles.hero}>
        <PrinterPicture size={88} isArchived={archived} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {printer.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describePrinter(printer)}
          </AppText>
          <PrinterStatusPill printer={printer} />
        </View>
      </View>
      <TileRow>
        <StatTile
          label="Prints"
          value={formatNumber(countJobs(outcomeCounts))}
          onPress={() => navigate('PrintList', { printerId })}
        />
        <StatTile label="Total time" value={formatHoursValue(printer.totalHours)} unit="h" />
        <StatTile label="Success" value={formatPercent(calculateSuccessRate(outcomeCounts))} />
      </TileRow>
      <TileRow>
        <Button
          label={archived ? 'Unarchive' : 'Log print'}
          icon={archived ? undefined : Plus}
          onPress={() => (archived ? toggleArchived(printer) : logPrint(printer))}
          style={styles.button}
        />
        <Button
          label="Log maintenance"
          icon={Wrench}
          variant="secondary"
          onPress={() => navigate('MaintenanceEditor', { printerId })}
          style={styles.button}
        />
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  button: { flexGrow: 1 },
});
