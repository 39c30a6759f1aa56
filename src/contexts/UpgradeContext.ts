import { createContext } from 'react';
import type { LimitedType } from '@/domain/limits';
import { useRequiredContext } from './useRequiredContext';

export interface Upgrade {
  /** Opens the Upgrade sheet. Resolves when it closes, with whether the user now has Pro. */
  showUpgrade: () => Promise<boolean>;
  /** Resolves true if one more record fits. If it does not, offers Pro first. */
  checkLimit: (type: LimitedType) => Promise<boolean>;
  /**
   * Runs `write`. If it throws `LimitError`, offers Pro and runs it again after a purchase.
   * Resolves null if the user declines.
   */
  runWithinLimit: <Result>(write: () => Promise<Result>) => Promise<Result | null>;
}

export const UpgradeContext = createContext<Upgrade | null>(null);

export function useUpgrade(): Upgrade {
  return useRequiredContext(UpgradeContext, 'UpgradeProvider');
}
