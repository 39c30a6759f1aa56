import { z } from 'zod';
import { acceptChoice, acceptNumber, acceptText } from '@/components/form/inputSchemas';
import { maintenanceFieldsSchema } from '@/domain/records/maintenance';

const { shape } = maintenanceFieldsSchema;

export const maintenanceFormSchema = z.object({
  type: shape.type,
  date: acceptChoice(shape.date),
  atPrinterHours: acceptNumber(shape.atPrinterHours),
  cost: acceptNumber(shape.cost),
  note: acceptText(shape.note),
});

export type MaintenanceFormInput = z.input<typeof maintenanceFormSchema>;
export type MaintenanceFormValues = z.output<typeof maintenanceFormSchema>;
