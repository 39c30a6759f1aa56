import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { buildPrintRates, calculatePrintCost } from '@/domain/cost';
import { DEFAULT_COST_SETTINGS } from '@/domain/records/costSettings';
import type { Printer } from '@/domain/records/printer';
import { useCostSettings } from '@/hooks/settings/costSettingsQueries';
import { formatMoney } from '@/utils/formatMoney';
import { formatHours, formatNumber } from '@/utils/formatNumber';
import { MINUTES_PER_HOUR } from '@/utils/units';

interface PrinterFactsProps {
  printer: Printer;
}

export function PrinterFacts({ printer }: PrinterFactsProps): ReactNode {
  const costSettings = useCostSettings() ?? DEFAULT_COST_SETTINGS;
  const { currency } = costSettings;
  const { purchasePrice, lifeHours } = printer;
  const hourCost = calculatePrintCost({
    durationMin: MINUTES_PER_HOUR,
    labourDurationMin: null,
    usages: [],
    rates: buildPrintRates(printer, costSettings),
  });

  return (
    <Card>
      <KeyValueGrid
        columnCount={2}
        entries={[
          { label: 'Average power', value: `${formatNumber(printer.powerW)} W` },
          {
            label: 'Power and wear',
            value: `${formatMoney(hourCost.costTotal, currency)} an hour`,
          },
          {
            label: 'Purchase price',
            value: purchasePrice === null ? null : formatMoney(purchasePrice, currency),
          },
          { label: 'Expected life', value: lifeHours === null ? null : formatHours(lifeHours) },
        ]}
      />
    </Card>
  );
}
