import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/common/ActionMenu';
import { IconButton } from '@/components/common/IconButton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Section } from '@/components/common/Section';
import { MaintenanceLog } from '@/components/printers/MaintenanceLog';
import { PrinterFacts } from '@/components/printers/PrinterFacts';
import { PrinterOverview } from '@/components/printers/PrinterOverview';
import { RecentPrints } from '@/components/prints/RecentPrints';
import { usePrinterActions } from '@/hooks/usePrinterActions';
import { usePrinter } from '@/hooks/usePrinters';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PrinterDetailScreen({ route }: ScreenProps<'PrinterDetail'>): ReactNode {
  const { printerId } = route.params;
  const { navigate, goBack } = useAppNavigation();
  const { toggleArchived, deletePrinter } = usePrinterActions();
  const printerQuery = usePrinter(printerId);

  return (
    <QueryBoundary
      query={printerQuery}
      recordName="printer"
      header={<ScreenHeader title="Printer" />}
    >
      {printer => (
        <ScrollScreen
          header={
            <ScreenHeader title="Printer">
              <IconButton
                icon={Pencil}
                label="Edit printer"
                onPress={() => navigate('PrinterEditor', { printerId })}
              />
              <ActionMenu
                title={printer.name}
                actions={[
                  {
                    label: printer.archived ? 'Unarchive' : 'Archive',
                    icon: Archive,
                    onPress: () => toggleArchived(printer),
                  },
                  {
                    label: 'Delete',
                    icon: Trash,
                    tone: 'error',
                    onPress: () => deletePrinter(printer, goBack),
                  },
                ]}
              />
            </ScreenHeader>
          }
        >
          <PrinterOverview printer={printer} />
          <MaintenanceLog printer={printer} />
          <RecentPrints filter={{ printerId }} title="Job history" />
          <Section title="Running costs">
            <PrinterFacts printer={printer} />
          </Section>
        </ScrollScreen>
      )}
    </QueryBoundary>
  );
}
