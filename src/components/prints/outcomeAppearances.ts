import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Contrast from 'lucide-react-native/icons/contrast';
import type { StatusAppearance } from '@/components/common/StatusAppearance';
import { OUTCOMES, type Outcome } from '@/domain/records/printJob';

export const OUTCOME_APPEARANCES: Record<Outcome, StatusAppearance> = {
  success: { label: 'Success', tone: 'success', icon: CircleCheck },
  partial: { label: 'Partial', tone: 'warning', icon: Contrast },
  failed: { label: 'Failed', tone: 'error', icon: CircleX },
};

export const OUTCOME_OPTIONS = OUTCOMES.map(value => ({ value, ...OUTCOME_APPEARANCES[value] }));
