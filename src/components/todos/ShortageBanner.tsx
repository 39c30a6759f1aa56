import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useShortageAlert } from '@/hooks/alerts/useStockAlerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatWeight } from '@/utils/formatNumber';

interface ShortageBannerProps {
  todoId: string;
}

export function ShortageBanner({ todoId }: ShortageBannerProps): ReactNode {
  const alert = useShortageAlert(todoId);
  const { navigate } = useAppNavigation();

  return (
    alert && (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={`${alert.spool.colorName} is ${formatWeight(alert.shortfallG)} short`}
        message={`This needs ${formatWeight(alert.requiredG)}.`}
        onPress={() => navigate('SpoolDetail', { spoolId: alert.spool.id })}
      />
    )
  );
}
