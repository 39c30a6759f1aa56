import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { EditorForm } from '@/components/form/useEditorForm';
import { getPrintedHoursSince, type PrinterSummary } from '@/database/printers/readPrinters';
import { roundPrinterHours } from '@/domain/maintenanceSchedule';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import { formatNumberInput } from '@/utils/formatNumber';
import { getDayEnd } from '@/utils/localDays';
import type { MaintenanceFormInput, MaintenanceFormValues } from './maintenanceFormSchema';

/** Sets the hours field to the printer's hours at the end of the chosen date, unless it was edited. */
export function usePrinterHoursAutofill(
  form: EditorForm<MaintenanceFormInput, MaintenanceFormValues>,
  printer: PrinterSummary,
  { isEnabled }: { isEnabled: boolean },
): void {
  const date = useWatch({ control: form.control, name: 'date' });
  const autofilledText = useRef(form.getValues('atPrinterHours'));
  const { data: hoursText } = useEditorQuery({
    key: ['printerHours', date],
    read: async database => {
      if (!isEnabled || date === null) {
        return null;
      }

      const laterHours = await getPrintedHoursSince(database, printer.id, getDayEnd(date));
      return formatNumberInput(roundPrinterHours(Math.max(0, printer.totalHours - laterHours)));
    },
  });

  useEffect(() => {
    if (hoursText && form.getValues('atPrinterHours') === autofilledText.current) {
      autofilledText.current = hoursText;
      form.setValue('atPrinterHours', hoursText);
    }
  }, [form, hoursText]);
}
