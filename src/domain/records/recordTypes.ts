import type { z } from 'zod';
import { costSettingsFieldsSchema } from './costSettings';
import { maintenanceFieldsSchema } from './maintenance';
import type { RecordMetadata } from './metadata';
import { photoFieldsSchema } from './photo';
import { printerFieldsSchema } from './printer';
import { printJobFieldsSchema } from './printJob';
import { projectFieldsSchema } from './project';
import { spoolFieldsSchema } from './spool';
import { spoolAdjustmentFieldsSchema } from './spoolAdjustment';
import { todoFieldsSchema } from './todo';

/** The schema of each synced record type's own fields, without the metadata. */
export const FIELDS_SCHEMAS = {
  costSettings: costSettingsFieldsSchema,
  printer: printerFieldsSchema,
  spool: spoolFieldsSchema,
  project: projectFieldsSchema,
  todo: todoFieldsSchema,
  printJob: printJobFieldsSchema,
  spoolAdjustment: spoolAdjustmentFieldsSchema,
  maintenance: maintenanceFieldsSchema,
  photo: photoFieldsSchema,
};

export type RecordType = keyof typeof FIELDS_SCHEMAS;
export type FieldsOf<Type extends RecordType> = z.infer<(typeof FIELDS_SCHEMAS)[Type]>;
export type RecordOf<Type extends RecordType> = RecordMetadata & FieldsOf<Type>;

export const RECORD_TYPES = Object.keys(FIELDS_SCHEMAS) as RecordType[];

/** A child is hidden while its parent is deleted, and purged with it. */
export const CHILD_RELATIONS = [
  { parentType: 'printJob', childType: 'photo', parentIdField: 'printJobId' },
  { parentType: 'spool', childType: 'spoolAdjustment', parentIdField: 'spoolId' },
  { parentType: 'printer', childType: 'maintenance', parentIdField: 'printerId' },
] as const;
