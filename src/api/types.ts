import type { SyncRecord } from '@/domain/records/syncRecord';
import type { components } from './schema';

export type Schemas = components['schemas'];

type AssertAssignable<Source extends Target, Target> = Source;

/** These two stop compiling when the app's zod schemas and the server's schemas disagree. */
export type OutgoingRecord = AssertAssignable<SyncRecord, Schemas['SyncRecord']>;
export type IncomingRecord = AssertAssignable<Schemas['SyncRecord'], SyncRecord>;
