import Coins from 'lucide-react-native/icons/coins';
import { useMemo, type ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import type { ColumnMapping } from '@/importers/spools/importFields';
import { listForeignCurrencies } from '@/importers/spools/listForeignCurrencies';
import type { Table } from '@/importers/spools/table/InventoryTable';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CurrencyBannerProps {
  table: Table;
  mapping: ColumnMapping;
}

export function CurrencyBanner({ table, mapping }: CurrencyBannerProps): ReactNode {
  const { navigate } = useAppNavigation();
  const currency = useCurrency();
  const foreignCurrencies = useMemo(
    () => listForeignCurrencies(table, mapping, currency),
    [table, mapping, currency],
  );

  return (
    foreignCurrencies.length > 0 && (
      <Banner
        tone="warning"
        icon={Coins}
        title={`This file has prices in ${foreignCurrencies.join(', ')}`}
        message={`They aren’t converted to your logbook’s ${currency}. Tap to change its currency.`}
        onPress={() => navigate('CostSettings')}
      />
    )
  );
}
