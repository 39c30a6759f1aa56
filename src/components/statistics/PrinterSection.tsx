import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { Section } from '@/components/common/Section';
import type { PrinterTotals } from '@/database/statistics/queryPrintTotals';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import type { PrintListParams } from '@/navigation/types';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount, formatHours, formatPercent } from '@/utils/formatNumber';
import { ComparisonRow, type ComparedFigure } from './ComparisonRow';

interface PrinterSectionProps {
  printers: PrinterTotals[];
  onOpenPrints: (filter: PrintListParams) => void;
}

export function PrinterSection({ printers, onOpenPrints }: PrinterSectionProps): ReactNode {
  const currency = useCurrency();
  const maxHours = Math.max(...printers.map(printer => printer.hours));
  const maxCostPerHour = Math.max(...printers.map(printer => printer.costPerHour));

  function listFigures({ successRate, hours, costPerHour }: PrinterTotals): ComparedFigure[] {
    return [
      { label: 'Success', value: formatPercent(successRate), ratio: successRate, tone: 'success' },
      { label: 'Print time', value: formatHours(hours), ratio: hours / maxHours, tone: 'accent' },
      {
        label: 'Cost an hour',
        value: formatMoney(costPerHour, currency),
        ratio: costPerHour / maxCostPerHour,
        tone: 'info',
      },
    ];
  }

  return (
    <Section title="Printers">
      <ListCard>
        {printers.map(printer => (
          <ComparisonRow
            key={printer.printerId}
            title={printer.printerName}
            detail={formatCount(printer.printCount, 'print')}
            figures={listFigures(printer)}
            onPress={() => onOpenPrints({ printerId: printer.printerId })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
