import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/theme';

/** How an outcome or a status is shown. */
export interface StatusAppearance {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}
