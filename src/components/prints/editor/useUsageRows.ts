import { useRef, type Ref } from 'react';
import { useFieldArray, type FieldArrayWithId } from 'react-hook-form';
import { AS_USER_EDIT } from '@/components/form/useEditorForm';
import { listSpoolIds, type DraftUsage } from '@/domain/prints/printDraft';
import type { StockShortage } from '@/domain/prints/printStock';
import { MIN_USAGE_WEIGHT_G } from '@/domain/records/fields';
import { formatNumberInput } from '@/utils/formatNumber';
import { roundGrams } from '@/utils/rounding';
import { buildUsageInput, type PrintForm, type PrintInput } from './printForm';
import type { SpoolRequest, UsageSpoolPickerHandle } from './UsageSpoolPicker';

export interface UsageRows {
  rows: FieldArrayWithId<PrintInput, 'usages'>[];
  pickerRef: Ref<UsageSpoolPickerHandle>;
  addSpool: () => void;
  changeSpool: (index: number) => void;
  replaceUsages: (usages: readonly DraftUsage[]) => void;
  focusGrams: (spoolId: string) => void;
  /** Asks for a second spool, and moves to it the grams that the first does not have. */
  splitUsage: (shortage: StockShortage) => void;
}

/** The editor's spool rows, and the one picker that they share. */
export function useUsageRows(form: PrintForm): UsageRows {
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'usages',
  });
  const pickerRef = useRef<UsageSpoolPickerHandle>(null);

  function openPicker(request: Omit<SpoolRequest, 'excludedIds'>): void {
    const usedIds = listSpoolIds(form.getValues('usages'));
    const excludedIds = usedIds.filter(id => id !== request.selectedId);
    pickerRef.current?.open({ ...request, excludedIds });
  }

  const findRowIndex = (spoolId: string): number =>
    form.getValues('usages').findIndex(usage => usage.spoolId === spoolId);
  const setSpool = (index: number, spoolId: string): void =>
    form.setValue(`usages.${index}.spoolId`, spoolId, AS_USER_EDIT);
  const focusGrams = (spoolId: string): void =>
    form.setFocus(`usages.${findRowIndex(spoolId)}.grams`);

  function splitUsage({ spoolId, grams, availableG }: StockShortage): void {
    const index = findRowIndex(spoolId);
    openPicker({
      replacedSpoolId: spoolId,
      onSelect: otherSpoolId => {
        if (availableG < MIN_USAGE_WEIGHT_G) {
          setSpool(index, otherSpoolId);
          return;
        }
        const restG = Math.max(MIN_USAGE_WEIGHT_G, roundGrams(grams - availableG));
        form.setValue(`usages.${index}.grams`, formatNumberInput(availableG), AS_USER_EDIT);
        append(buildUsageInput({ spoolId: otherSpoolId, grams: restG }), { shouldFocus: false });
      },
    });
  }

  return {
    rows: fields,
    pickerRef,
    addSpool: () =>
      openPicker({
        onSelect: spoolId => {
          const blankIndex = form.getValues('usages').findIndex(usage => usage.spoolId === null);
          if (blankIndex >= 0) {
            setSpool(blankIndex, spoolId);
          } else {
            append(buildUsageInput({ spoolId, grams: null }), { shouldFocus: false });
          }
          // The picker holds the focus until it has closed.
          requestAnimationFrame(() => focusGrams(spoolId));
        },
      }),
    changeSpool: index =>
      openPicker({
        selectedId: form.getValues(`usages.${index}.spoolId`),
        replacedSpoolId: fields[index]?.unavailableSpool?.id,
        onSelect: spoolId => setSpool(index, spoolId),
        onRemove: fields.length > 1 ? () => remove(index) : undefined,
      }),
    replaceUsages: usages => replace(usages.map(buildUsageInput)),
    focusGrams,
    splitUsage,
  };
}
