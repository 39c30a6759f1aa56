import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAR_NUMBERS } from '@/components/common/StarRating';
import { Touchable } from '@/components/common/Touchable';
import { useField } from '@/components/form/useField';
import { RADIUS, useTheme } from '@/theme';
import { formatCount } from '@/utils/formatNumber';
import type { PrintForm, PrintInput, PrintValues } from './printForm';

interface RatingFieldProps {
  form: PrintForm;
}

/** Pressing the current rating again clears it. */
export function RatingField({ form: { control } }: RatingFieldProps): ReactNode {
  const { colors, fills } = useTheme();
  const field = useField<PrintInput, PrintValues, number | null>({
    control,
    name: 'rating',
    label: 'Rating',
  });

  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {STAR_NUMBERS.map(rating => {
        const isFilled = rating <= (field.value ?? 0);

        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === field.value}
            onPress={() => field.commitValue(rating === field.value ? null : rating)}
            style={styles.star}
          >
            <Star
              size={30}
              strokeWidth={1.5}
              color={isFilled ? fills.warning : colors.textSecondary}
              fill={isFilled ? fills.warning : 'none'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
