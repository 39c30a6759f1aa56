import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

/** The sync fields of every record. The greater `(updatedAt, writeId)` wins a conflict. */
export const recordMetadataSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  writeId: idSchema,
  deletedAt: instantSchema.nullable(),
});

export type RecordMetadata = z.infer<typeof recordMetadataSchema>;
export type RecordVersion = Pick<RecordMetadata, 'updatedAt' | 'writeId'>;

export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  if (candidate.updatedAt === current.updatedAt) {
    return candidate.writeId > current.writeId;
  }
  return candidate.updatedAt > current.updatedAt;
}

/** Returns `max(now, previous + 1 ms)`, so that a slow clock cannot reorder two writes. */
export function getNextInstant(now: string, previous: string | null): string {
  if (previous === null || now > previous) {
    return now;
  }
  return new Date(Date.parse(previous) + 1).toISOString();
}
