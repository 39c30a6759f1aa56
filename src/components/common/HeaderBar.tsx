import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  SPACING,
  useIsWideLayout,
} from '@/theme';
import { clamp } from '@/utils/clamp';
import { AppText } from './AppText';

interface HeaderBarProps {
  title: string;
  isTitleLarge?: boolean;
  /** A bar inside a dialog has no status bar above it. */
  isInDialog?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The layout that screen and editor headers share. */
export function HeaderBar({
  title,
  isTitleLarge = false,
  isInDialog = false,
  leading,
  trailing,
}: HeaderBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const buttonSpace = { minWidth: 2 * MIN_TARGET_SIZE * clamp(fontScale, 1, 1.5) };
  const isFlat = useIsWideLayout() && !isInDialog;

  return (
    <View style={[!isFlat && styles.raised, { paddingTop: isInDialog ? 0 : insets.top }]}>
      <View style={styles.bar}>
        <View style={[styles.leading, !isTitleLarge && [styles.balanced, buttonSpace]]}>
          {leading}
        </View>
        <AppText
          role="heading"
          variant={isTitleLarge ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={isTitleLarge ? styles.largeTitle : styles.title}
        >
          {title}
        </AppText>
        <View
          style={[
            styles.trailing,
            isTitleLarge ? styles.inset : [styles.balanced, trailing !== undefined && buttonSpace],
          ]}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  raised: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  bar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.xs,
  },
  leading: { flexDirection: 'row' },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  balanced: { flexGrow: 1, flexBasis: 0 },
  inset: { gap: SPACING.sm, paddingRight: SPACING.md },
  title: { flexShrink: 1 },
  largeTitle: { flex: 1, paddingHorizontal: SPACING.md },
}));
