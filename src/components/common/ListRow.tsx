import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ICON_SIZE, SPACING, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import type { TouchableProps } from './Touchable';

/** At normal text size. A longer `value` moves under the subtitle. */
const MAX_TRAILING_VALUE_LENGTH = 14;

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** A pill on the title's line, which leaves the lines under it their full width. */
  titleBadge?: ReactNode;
  subtitle?: string;
  maxSubtitleLineCount?: number;
  icon?: LucideIcon;
  /** Colours the icon and the title, for example `error` on a delete row. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Shown under the subtitle, for example a progress bar. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleBadge,
  subtitle,
  maxSubtitleLineCount,
  icon,
  tone,
  leading,
  value,
  trailing,
  hasChevron = false,
  children,
  ...rowProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isValueStacked = (value?.length ?? 0) * fontScale > MAX_TRAILING_VALUE_LENGTH;

  return (
    <RowContainer {...rowProps}>
      {icon && <Icon icon={icon} color={tone} size={ICON_SIZE.lg} />}
      {leading}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={tone} numberOfLines={2} style={styles.text}>
            {title}
          </AppText>
          {titleBadge}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isValueStacked && <AppText variant="bodyStrong">{value}</AppText>}
      </View>
      {value !== undefined && !isValueStacked && (
        <AppText variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { maxWidth: '50%' },
});
