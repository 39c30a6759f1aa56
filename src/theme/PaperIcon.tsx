import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

/** Keyed by the Material icon names that Paper and its date pickers request. */
const ICONS: Record<string, LucideIcon> = {
  calendar: Calendar,
  'calendar-blank': Calendar,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  pencil: Pencil,
  'pencil-outline': Pencil,
};

interface PaperIconProps {
  name: string;
  color?: string;
  size: number;
}

export function PaperIcon({ name, color, size }: PaperIconProps): ReactNode {
  const Icon = ICONS[name];
  return Icon ? <Icon color={color} size={size} /> : null;
}
