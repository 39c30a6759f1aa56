import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Columns, LIST_MIN_WIDTH } from '@/components/common/Columns';
import { DeferredContent } from '@/components/common/DeferredContent';
import { DetailHeader } from '@/components/common/DetailHeader';
import { DetailHero, HERO_PICTURE_SIZE } from '@/components/common/DetailHero';
import { DetailScreen } from '@/components/common/DetailScreen';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { describePrinter } from '@/components/printers/describePrinter';
import { MaintenanceLog } from '@/components/printers/MaintenanceLog';
import { PrinterFacts } from '@/components/printers/PrinterFacts';
import { PrinterOverview } from '@/components/printers/PrinterOverview';
import { PrinterPicture } from '@/components/printers/PrinterPicture';
import { PrinterStatusPill } from '@/components/printers/PrinterStatusPill';
import { RecentPrints } from '@/components/prints/RecentPrints';
import { definePrinterDetailQuery } from '@/hooks/printers/printerQueries';
import { usePrinterActions } from '@/hooks/printers/usePrinterActions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function PrinterDetailScreen({ route }: ScreenProps<'PrinterDetail'>): ReactNode {
  const { printerId } = route.params;
  const { navigate, goBack } = useAppNavigation();
  const { toggleArchived, deletePrinter } = usePrinterActions();
  const printerQuery = useDatabaseQuery(definePrinterDetailQuery(printerId));

  return (
    <QueryBoundary
      query={printerQuery}
      recordName="printer"
      header={<DetailHeader title="Printer" />}
    >
      {printer => (
        <DetailScreen
          title="Printer"
          hero={
            <DetailHero
              picture={<PrinterPicture size={HERO_PICTURE_SIZE} isArchived={printer.archived} />}
              title={printer.name}
              subtitle={describePrinter(printer)}
            >
              <PrinterStatusPill printer={printer} />
            </DetailHero>
          }
          editLabel="Edit printer"
          onEdit={() => navigate('PrinterEditor', { printerId })}
          menuTitle={printer.name}
          menuActions={[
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
        >
          <PrinterOverview printer={printer} />
          <Columns
            minColumnWidth={LIST_MIN_WIDTH}
            first={
              <>
                <MaintenanceLog printer={printer} />
                <DeferredContent>
                  <Section title="Running costs">
                    <PrinterFacts printer={printer} />
                  </Section>
                </DeferredContent>
              </>
            }
            second={
              <DeferredContent>
                <RecentPrints filter={{ printerId }} title="Job history" />
              </DeferredContent>
            }
          />
        </DetailScreen>
      )}
    </QueryBoundary>
  );
}
