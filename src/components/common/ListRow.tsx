import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContainer } from './RowContainer';
import type { TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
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
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  hasChevron = false,
  children,
  ...rowProps
}: ListRowProps): ReactNode {
  return (
    <RowContainer {...rowProps}>
      {icon && <Icon icon={icon} color={tone} size={ICON_SIZE.lg} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value !== undefined && (
        <AppText variant="bodyStrong" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 }, value: { maxWidth: '50%' } });
