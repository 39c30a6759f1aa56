import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ICON_SIZE, SPACING } from '@/theme';
import { ROUTE_DEFINITIONS, type TabName } from './routeDefinitions';
import { SECTION_ICONS } from './sectionIcons';

// VoiceOver does not announce the `tab` role.
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarItemProps {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}

export const TabBarItem = memo(function TabBarItem({
  name,
  isSelected,
  onSelect,
}: TabBarItemProps): ReactNode {
  const { title } = ROUTE_DEFINITIONS[name];
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role={ROLE}
      aria-label={title}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={() => onSelect(name)}
      style={styles.item}
    >
      <Icon icon={SECTION_ICONS[name]} color={color} size={ICON_SIZE.lg} />
      <AppText variant="smallStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs / 2 },
});
