import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { Icon } from '@/components/common/Icon';
import type { AskedQuestion } from '@/importers/spools/questions';
import { createTint, SPACING, useTheme } from '@/theme';

interface QuestionCardProps {
  question: AskedQuestion;
  onAnswer: (questionId: string, value: string) => void;
}

export function QuestionCard({ question, onAnswer }: QuestionCardProps): ReactNode {
  const { colors } = useTheme();
  const { id, text, options, answer, suggestedAnswer } = question;
  const isOpen = answer === null;

  return (
    <Card style={[styles.card, isOpen && { borderColor: createTint(colors.warning, 0.6) }]}>
      <View style={styles.heading}>
        <Icon
          icon={isOpen ? CircleQuestionMark : CircleCheck}
          color={isOpen ? 'warning' : 'accent'}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{text}</AppText>
          {answer === suggestedAnswer && (
            <AppText variant="caption" color="textSecondary">
              Worked out from your file.
            </AppText>
          )}
        </View>
      </View>
      <ChipGroup role="radiogroup" aria-label={text}>
        {options.map(({ value, label }) => (
          <FilterChip
            key={value}
            role="radio"
            label={label}
            isSelected={value === answer}
            onPress={() => onAnswer(id, value)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
