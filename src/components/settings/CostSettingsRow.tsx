import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useCostSettings } from '@/hooks/settings/costSettingsQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoneyRate } from '@/utils/formatMoney';
import { formatNumber } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { MenuRow } from './MenuRow';

export function CostSettingsRow(): ReactNode {
  const { navigate } = useAppNavigation();
  const settings = useCostSettings();
  const subtitle = settings
    ? joinDetails([
        `${formatMoneyRate(settings.kwhPrice, settings.currency)} a kWh`,
        `${formatNumber(settings.markupPct)}% markup`,
      ])
    : 'Currency, electricity and markup';

  return (
    <MenuRow
      icon={Calculator}
      title="Cost settings"
      subtitle={subtitle}
      onPress={() => navigate('CostSettings')}
    />
  );
}
