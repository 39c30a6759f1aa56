import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import type { TodoCounts } from '@/database/todos/listTodos';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';

interface UnpaidBannerProps {
  counts: TodoCounts;
}

export function UnpaidBanner({ counts }: UnpaidBannerProps): ReactNode {
  const currency = useCurrency();
  return (
    counts.unpaidCount > 0 && (
      <Banner
        tone="warning"
        icon={Banknote}
        title={`${formatMoney(counts.unpaidAmount, currency)} still to be paid`}
        message={`From ${formatCount(counts.unpaidCount, 'commission')}`}
      />
    )
  );
}
