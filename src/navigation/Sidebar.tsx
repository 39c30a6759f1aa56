import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { SidebarSyncStatus } from '@/components/sync/SidebarSyncStatus';
import { useExtraScreen } from '@/contexts/ExtraScreenContext';
import { createThemedStyles, SPACING } from '@/theme';
import { ROUTE_DEFINITIONS } from './routeDefinitions';
import { SECTION_ICONS } from './sectionIcons';
import { SECTION_NAMES, SidebarItem, type SidebarRouteName } from './SidebarItem';

const WIDTH = { full: 220, compact: 84 };

interface SidebarProps {
  sectionName: string;
  isCompact: boolean;
}

export function Sidebar({ sectionName, isCompact }: SidebarProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const extraScreen = useExtraScreen();

  function renderItem(name: SidebarRouteName, label: string, icon: LucideIcon): ReactNode {
    const isSelected = name === sectionName;

    return (
      <SidebarItem
        key={name}
        label={label}
        icon={icon}
        isSelected={isSelected}
        isCompact={isCompact}
        name={name}
      />
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width: WIDTH[isCompact ? 'compact' : 'full'] + left,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
        },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent]}>
        <View style={[styles.brand, isCompact && styles.compactBrand]}>
          <BrandMark size={32} />
          {!isCompact && <AppText variant="heading">Nozzlebook</AppText>}
        </View>
        <View role="tablist" style={styles.items}>
          {SECTION_NAMES.map(name =>
            renderItem(name, ROUTE_DEFINITIONS[name].title, SECTION_ICONS[name]),
          )}
          {extraScreen && renderItem('Extra', extraScreen.title, extraScreen.icon)}
        </View>
        <SidebarSyncStatus isCompact={isCompact} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidebar: {
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: 6 },
  compactContent: { paddingHorizontal: SPACING.xs },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  compactBrand: { justifyContent: 'center' },
  items: { flexGrow: 1, gap: 2 },
}));
