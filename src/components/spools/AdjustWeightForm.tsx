import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { NumberField } from '@/components/form/NumberField';
import { useEditorForm } from '@/components/form/useEditorForm';
import { useDatabase } from '@/contexts/DatabaseContext';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import type { SpoolWithStock } from '@/domain/records/spool';
import { ADJUSTMENT_REASONS } from '@/domain/records/spoolAdjustment';
import { useBrandTareWeights } from '@/hooks/spools/spoolQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatNumberInput } from '@/utils/formatNumber';
import { AdjustmentPreview } from './AdjustmentPreview';
import { adjustWeightFormSchema } from './adjustWeightFormSchema';
import { ADJUSTMENT_APPEARANCES } from './spoolLabels';

type AdjustWeightValues = z.output<typeof adjustWeightFormSchema>;

const REASON_OPTIONS = ADJUSTMENT_REASONS.map(reason => ({
  value: reason,
  label: ADJUSTMENT_APPEARANCES[reason].label,
}));

interface AdjustWeightFormProps {
  title: string;
  spool: SpoolWithStock;
}

export function AdjustWeightForm({ title, spool }: AdjustWeightFormProps): ReactNode {
  const database = useDatabase();
  const { goBack } = useAppNavigation();
  const form = useEditorForm(adjustWeightFormSchema, {
    scaleWeightG: '',
    tareWeightG: formatNumberInput(spool.tareWeightG),
    reason: 'weighed',
  });
  const { control } = form;
  const input = useWatch({ control });
  const hasTare = Boolean(input.tareWeightG?.trim());
  const brandTareWeights = useBrandTareWeights(spool.brand).data ?? [];
  const tareSuggestions = hasTare ? [] : brandTareWeights.map(formatNumberInput);

  async function saveAdjustment(
    { remainingG, reason }: AdjustWeightValues,
    changes: Partial<AdjustWeightValues>,
  ): Promise<void> {
    // A cleared tare applies to this reading only; the spool keeps the one it has.
    const tareWeightG = changes.tareWeightG ?? undefined;
    await adjustSpoolWeight(database, spool.id, { remainingG, reason, tareWeightG });
    goBack();
  }

  return (
    <EditorScreen title={title} form={form} onSave={saveAdjustment}>
      <AdjustmentPreview
        spool={spool}
        remainingG={adjustWeightFormSchema.safeParse(input).data?.remainingG}
      />
      <Card>
        <NumberField
          control={control}
          name="scaleWeightG"
          label={hasTare ? 'Scale reading' : 'Filament weight'}
          unit="g"
          autoFocus
        />
        <NumberField
          control={control}
          name="tareWeightG"
          label="Empty spool"
          unit="g"
          placeholder="Optional"
          hint={
            tareSuggestions.length > 0
              ? `Taken off the reading. Other ${spool.brand} spools:`
              : 'Taken off the scale reading, and remembered for next time.'
          }
          suggestions={tareSuggestions}
          deps={['scaleWeightG']}
        />
        <ChoiceField control={control} name="reason" label="Reason" options={REASON_OPTIONS} />
      </Card>
    </EditorScreen>
  );
}
