import type { SaveHandler } from '@/components/form/useEditorSave';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { createSpools, updateSpool } from '@/database/spools/writeSpools';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { convertColorsToFields, type SpoolFormValues } from './spoolFormSchema';
import { useConfirmSpoolNumber } from './useConfirmSpoolNumber';

/** Returns the spool form's save handler, which updates `spoolId` or else creates spools. */
export function useSaveSpool(spoolId: string | undefined): SaveHandler<SpoolFormValues> {
  const database = useDatabase();
  const { runWithinLimit } = useUpgrade();
  const { showToast } = useToast();
  const { completeEditor } = useAppNavigation();
  const confirmSpoolNumber = useConfirmSpoolNumber();

  async function saveNewSpools(values: SpoolFormValues): Promise<boolean> {
    const { colors, remainingG, quantity, ...fields } = values;
    const spoolFields = {
      ...fields,
      ...convertColorsToFields(colors),
      initialWeightG: remainingG ?? fields.netWeightG,
      archived: false,
    };
    const [spool] =
      (await runWithinLimit(() => createSpools(database, spoolFields, quantity))) ?? [];
    if (!spool) {
      return false;
    }
    if (quantity > 1) {
      const lastNumber = spool.spoolNumber + quantity - 1;
      showToast({ message: `Added ${quantity} spools, #${spool.spoolNumber} to #${lastNumber}` });
    }
    completeEditor(spool.id);
    return true;
  }

  async function saveChanges(id: string, changes: Partial<SpoolFormValues>): Promise<void> {
    const { colors, remainingG, ...fields } = changes;
    await updateSpool(database, id, {
      ...fields,
      ...(colors && convertColorsToFields(colors)),
      remainingG: remainingG ?? undefined,
    });
    completeEditor(id);
  }

  return async (values, changes) => {
    if (spoolId && changes.spoolNumber === undefined) {
      return saveChanges(spoolId, changes);
    }
    const spoolNumber = await confirmSpoolNumber(values.spoolNumber, values.quantity);
    if (spoolNumber === null) {
      return false;
    }
    return spoolId
      ? saveChanges(spoolId, { ...changes, spoolNumber })
      : saveNewSpools({ ...values, spoolNumber });
  };
}
