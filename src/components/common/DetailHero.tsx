import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from './AppText';

export const HERO_PICTURE_SIZE = 88;

const LONG_TITLE_LENGTH = 32;
/** At normal text size. Text that would be narrower moves under the picture. */
const MIN_TEXT_WIDTH = 160;

interface DetailHeroProps {
  picture: ReactNode;
  title: string;
  subtitle?: string | null;
  /** A headline figure, between the subtitle and `children`. */
  figure?: ReactNode;
  /** Pills and ratings, in a row that wraps. */
  children?: ReactNode;
}

/** A record's picture beside its name, at the top of its detail. */
export function DetailHero({
  picture,
  title,
  subtitle,
  figure,
  children,
}: DetailHeroProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.hero}>
      {picture}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText
          role="heading"
          aria-level={2}
          variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {figure}
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
