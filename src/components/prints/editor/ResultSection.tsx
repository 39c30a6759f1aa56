import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldMessage } from '@/components/form/FieldMessage';
import { InputBox } from '@/components/form/InputBox';
import { TextField } from '@/components/form/TextField';
import { OUTCOME_OPTIONS } from '@/components/prints/outcomeAppearances';
import { MAX_NOTE_LENGTH } from '@/domain/records/fields';
import type { PrintForm } from './printForm';
import { RatingField } from './RatingField';
import { useStoppedAt } from './useStoppedAt';

interface ResultSectionProps {
  form: PrintForm;
}

export function ResultSection({ form }: ResultSectionProps): ReactNode {
  const { control } = form;
  const hasFailed = useWatch({ control, name: 'outcome' }) !== 'success';
  const stoppedAt = useStoppedAt(form, hasFailed);

  return (
    <Section title="Result">
      <Card>
        <ChoiceField
          control={control}
          name="outcome"
          label="Outcome"
          options={OUTCOME_OPTIONS}
          isLabelHidden
        />
        <RatingField form={form} />
        {hasFailed && (
          <>
            <View>
              <InputBox
                label="Stopped at"
                unit="%"
                inputMode="decimal"
                placeholder="100"
                value={stoppedAt.text}
                isInvalid={stoppedAt.error !== undefined}
                onChangeText={stoppedAt.changeText}
              />
              <FieldMessage
                error={stoppedAt.error}
                hint="Scales down the grams and print time above."
              />
            </View>
            <TextField
              control={control}
              name="failureNote"
              label="What went wrong"
              multiline
              maxLength={MAX_NOTE_LENGTH}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
