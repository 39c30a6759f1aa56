import Lock from 'lucide-react-native/icons/lock';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListCard } from '@/components/common/ListCard';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Section } from '@/components/common/Section';
import { useUpgrade } from '@/contexts/UpgradeContext';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { FREE_MAINTENANCE_ENTRY_COUNT } from '@/domain/limits';
import { getMaintenanceSchedule } from '@/domain/maintenanceSchedule';
import { defineMaintenanceListQuery } from '@/hooks/printers/printerQueries';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { sumBy } from '@/utils/collections';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';
import { MaintenanceProgress } from './MaintenanceProgress';
import { MaintenanceRow } from './MaintenanceRow';

const ENTRIES_PER_PAGE = 8;
/** The entries that a phone has in view at first. The others mount after them. */
const INITIAL_ENTRY_COUNT = 5;

interface MaintenanceLogProps {
  printer: PrinterSummary;
}

export function MaintenanceLog({ printer }: MaintenanceLogProps): ReactNode {
  const isPro = useIsPro();
  const currency = useCurrency();
  const { showUpgrade } = useUpgrade();
  const entriesQuery = useDatabaseQuery(defineMaintenanceListQuery(printer.id));
  const [pageCount, setPageCount] = useState(1);

  const schedule = getMaintenanceSchedule(printer);
  const visibleCount = isPro ? pageCount * ENTRIES_PER_PAGE : FREE_MAINTENANCE_ENTRY_COUNT;
  const mountedCount = useDeferredValue(visibleCount, Math.min(visibleCount, INITIAL_ENTRY_COUNT));
  const hiddenCount = (entriesQuery.data?.length ?? 0) - visibleCount;
  const totalCost = sumBy(entriesQuery.data ?? [], entry => entry.cost ?? 0);

  return (
    <Section
      title="Maintenance"
      detail={totalCost > 0 ? `${formatMoney(totalCost, currency)} in all` : undefined}
    >
      {schedule && <MaintenanceProgress schedule={schedule} />}
      <QueryBoundary query={entriesQuery}>
        {entries =>
          entries.length === 0 ? (
            <Card>
              <AppText color="textSecondary">
                Nozzle changes, cleaning and other upkeep show here.
              </AppText>
            </Card>
          ) : (
            <ListCard>
              {entries.slice(0, mountedCount).map(entry => (
                <MaintenanceRow key={entry.id} entry={entry} currency={currency} />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
      {hiddenCount > 0 && isPro && (
        <Button
          label="Show older entries"
          variant="text"
          onPress={() => setPageCount(pageCount + 1)}
        />
      )}
      {hiddenCount > 0 && !isPro && (
        <Banner
          tone="accent"
          icon={Lock}
          title="Pro shows the full history"
          message={`${formatCount(hiddenCount, 'older entry', 'older entries')} kept for you`}
          onPress={() => showUpgrade()}
        />
      )}
    </Section>
  );
}
