import { z } from 'zod';
import { idSchema } from './fields';
import type { RecordMetadata } from './metadata';

export const MAX_PHOTO_COUNT = 10;
export const PHOTO_LONG_EDGE_PX = 1600;
export const THUMBNAIL_LONG_EDGE_PX = 320;

export const photoFieldsSchema = z.object({
  printJobId: idSchema,
  /** Set once the file is on the server. */
  remoteId: idSchema.nullable(),
  width: z.int().min(1).max(PHOTO_LONG_EDGE_PX),
  height: z.int().min(1).max(PHOTO_LONG_EDGE_PX),
  /** The photo with the lowest `sortIndex` is the print's cover. */
  sortIndex: z.int().min(0).max(1000),
});

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';
export type PhotoFields = z.infer<typeof photoFieldsSchema>;
export type Photo = RecordMetadata & PhotoFields;
