import type { RecordType } from './records/recordTypes';

/** The free tier's caps. They count live records, archived ones included. */
export const FREE_LIMITS = { printJob: 25, spool: 5, printer: 1, project: 2, todo: 10 } as const;
export const FREE_MAINTENANCE_ENTRY_COUNT = 3;

export type LimitedType = keyof typeof FREE_LIMITS;
export type LimitUsage = Record<LimitedType, number>;

export function isLimitedType(type: RecordType): type is LimitedType {
  return type in FREE_LIMITS;
}

export function exceedsFreeLimit(type: LimitedType, liveCount: number, addCount: number): boolean {
  return addCount > 0 && liveCount + addCount > FREE_LIMITS[type];
}

export class LimitError extends Error {
  constructor(
    readonly type: LimitedType,
    readonly addCount: number,
  ) {
    super(`Adding ${addCount} of type "${type}" exceeds the free limit of ${FREE_LIMITS[type]}.`);
    this.name = 'LimitError';
  }
}
