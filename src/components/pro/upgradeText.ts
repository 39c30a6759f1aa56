import { FREE_LIMITS, type LimitedType } from '@/domain/limits';

export interface BlockedAddition {
  type: LimitedType;
  addCount: number;
}

const LIMIT_DESCRIPTIONS: Record<LimitedType, string> = {
  printJob: `${FREE_LIMITS.printJob} prints`,
  spool: `${FREE_LIMITS.spool} spools`,
  printer: `${FREE_LIMITS.printer} printer`,
  project: `${FREE_LIMITS.project} projects`,
  todo: `${FREE_LIMITS.todo} to-dos`,
};

export function describeBlockedAddition({ type, addCount }: BlockedAddition): string {
  const addition = addCount === 1 ? '' : `, so ${addCount} more won’t fit`;
  return `The free logbook holds ${LIMIT_DESCRIPTIONS[type]}${addition}.`;
}
