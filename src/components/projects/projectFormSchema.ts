import { z } from 'zod';
import { acceptChoice, acceptNumber, acceptText } from '@/components/form/inputSchemas';
import {
  DATE_ORDER_ISSUE,
  isDateRangeOrdered,
  projectFieldsSchema,
  type ProjectFields,
} from '@/domain/records/project';
import { formatNumberInput } from '@/utils/formatNumber';

const { shape } = projectFieldsSchema;

export const projectFormSchema = z
  .object({
    name: acceptText(shape.name),
    startDate: acceptChoice(shape.startDate),
    endDate: acceptChoice(shape.endDate),
    budget: acceptNumber(shape.budget),
    status: shape.status,
    notes: acceptText(shape.notes),
  })
  .refine(isDateRangeOrdered, DATE_ORDER_ISSUE);

export function buildProjectInput(
  project: Partial<ProjectFields>,
): z.input<typeof projectFormSchema> {
  return {
    name: project.name ?? '',
    startDate: project.startDate ?? null,
    endDate: project.endDate ?? null,
    budget: formatNumberInput(project.budget),
    status: project.status ?? 'active',
    notes: project.notes ?? '',
  };
}
