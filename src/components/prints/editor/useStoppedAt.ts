import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { acceptNumber } from '@/components/form/inputSchemas';
import { AS_USER_EDIT } from '@/components/form/useEditorForm';
import { createRangeSchema } from '@/domain/records/fields';
import { scaleAmounts, type AmountInputs } from './printAmounts';
import { type PrintForm } from './printForm';

const percentSchema = acceptNumber(createRangeSchema(1, 100, '%').nullable());

interface Scaling {
  fullAmounts: AmountInputs;
  scaledAmounts: AmountInputs;
  ratio: number;
}

interface StoppedAt {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
}

/**
 * Scales the form's grams and print time to the percentage at which the print stopped.
 * A blank or invalid percentage, or `isEnabled` turning false, restores the full amounts.
 */
export function useStoppedAt(form: PrintForm, isEnabled: boolean): StoppedAt {
  const [text, setText] = useState('');
  const lastScaling = useRef<Scaling | null>(null);

  function getFullAmounts(): AmountInputs {
    const { durationMin, usages } = form.getValues();
    const amounts = { duration: durationMin, grams: usages.map(usage => usage.grams) };
    if (lastScaling.current === null) {
      return amounts;
    }
    // Scaling back would add rounding error, so it is only for amounts edited since.
    const { fullAmounts, scaledAmounts, ratio } = lastScaling.current;
    return JSON.stringify(amounts) === JSON.stringify(scaledAmounts)
      ? fullAmounts
      : scaleAmounts(amounts, 1 / ratio);
  }

  function changeText(nextText: string): void {
    const ratio = (percentSchema.safeParse(nextText).data ?? 100) / 100;
    const fullAmounts = getFullAmounts();
    const scaledAmounts = scaleAmounts(fullAmounts, ratio);
    lastScaling.current = { fullAmounts, scaledAmounts, ratio };
    setText(nextText);
    form.setValue('durationMin', scaledAmounts.duration, AS_USER_EDIT);
    scaledAmounts.grams.forEach((grams, index) =>
      form.setValue(`usages.${index}.grams`, grams, AS_USER_EDIT),
    );
  }

  const clearText = useEffectEvent(() => text !== '' && changeText(''));
  useEffect(() => {
    if (!isEnabled) {
      clearText();
    }
  }, [isEnabled]);

  return { text, error: percentSchema.safeParse(text).error?.issues[0]?.message, changeText };
}
