import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scale from 'lucide-react-native/icons/scale';
import type { AdjustmentReason } from '@/domain/records/spoolAdjustment';
import type { SpoolSort, SpoolTab } from '@/domain/spools/spoolList';

export const TAB_LABELS: Record<SpoolTab, string> = {
  active: 'Active',
  low: 'Low',
  empty: 'Empty',
  archived: 'Archived',
};

export const SORT_LABELS: Record<SpoolSort, string> = {
  recent: 'Recently used',
  lightest: 'Least left',
  color: 'By colour',
  brand: 'By brand',
  number: 'By number',
};

export const ADJUSTMENT_APPEARANCES: Record<AdjustmentReason, { label: string; icon: LucideIcon }> =
  {
    weighed: { label: 'Weighed', icon: Scale },
    manual: { label: 'Corrected', icon: Pencil },
    refill: { label: 'Refilled', icon: RefreshCw },
  };
