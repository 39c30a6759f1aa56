import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import type { Tone } from '@/theme';

interface MenuRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row of More or Settings that opens something. */
export function MenuRow({ icon, tone = 'neutral', ...rowProps }: MenuRowProps): ReactNode {
  return <ListRow leading={<IconBadge icon={icon} tone={tone} />} hasChevron {...rowProps} />;
}
