import type { RecordType } from '@/domain/records/recordTypes';

/** In the order shown. */
export const RECORD_TYPE_LABELS: Record<RecordType, string> = {
  printJob: 'Prints',
  spool: 'Spools',
  photo: 'Photos',
  printer: 'Printers',
  project: 'Projects',
  todo: 'To-dos',
  maintenance: 'Maintenance',
  spoolAdjustment: 'Weight adjustments',
  costSettings: 'Cost settings',
};
