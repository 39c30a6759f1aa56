import Plus from 'lucide-react-native/icons/plus';
import PrinterIcon from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { ListScreenHeader } from '@/components/common/ListScreenHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { PrinterRow } from '@/components/printers/PrinterRow';
import { definePrinterListQuery } from '@/hooks/printers/printerQueries';
import { usePrinterActions } from '@/hooks/printers/usePrinterActions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function PrinterListScreen(): ReactNode {
  const printersQuery = useDatabaseQuery(definePrinterListQuery());
  const printers = printersQuery.data ?? [];
  const { addPrinter } = usePrinterActions();

  return (
    <Screen
      header={<ListScreenHeader title="Printers" addLabel="Add printer" onAdd={addPrinter} />}
    >
      <CardList
        sections={[
          { key: 'active', items: printers.filter(printer => !printer.archived) },
          {
            key: 'archived',
            title: 'Archived',
            items: printers.filter(printer => printer.archived),
          },
        ]}
        renderItem={printer => <PrinterRow printer={printer} />}
        empty={
          <QueryBoundary query={printersQuery}>
            {() => (
              <EmptyState
                icon={PrinterIcon}
                title="No printers yet"
                message="Add one to track its hours, power and maintenance."
              >
                <Button label="Add a printer" icon={Plus} onPress={addPrinter} />
              </EmptyState>
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}
