import BellRing from 'lucide-react-native/icons/bell-ring';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { SPACING } from '@/theme';

const BENEFITS = [
  {
    icon: InfinityIcon,
    title: 'No limits',
    subtitle: 'Add as much as you like',
  },
  {
    icon: RefreshCw,
    title: 'Sync across devices',
    subtitle: 'One price for phone and desktop',
  },
  { icon: BellRing, title: 'Smarter stock alerts', subtitle: 'Know before a spool runs out' },
  { icon: Wrench, title: 'Full maintenance history', subtitle: 'Every entry for every printer' },
];

export function ProBenefitList(): ReactNode {
  return (
    <View>
      {BENEFITS.map(({ icon, ...text }) => (
        <ListRow
          key={text.title}
          leading={<IconBadge icon={icon} />}
          style={styles.row}
          {...text}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: SPACING.xs } });
