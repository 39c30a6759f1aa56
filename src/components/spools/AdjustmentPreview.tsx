import type { ReactNode } from 'react';
import type { SpoolWithStock } from '@/domain/records/spool';
import { formatGrams } from '@/utils/formatNumber';
import { SpoolHero } from './SpoolHero';

interface AdjustmentPreviewProps {
  spool: SpoolWithStock;
  /** The stock after saving, or undefined while the input is incomplete. */
  remainingG: number | undefined;
}

export function AdjustmentPreview({ spool, remainingG }: AdjustmentPreviewProps): ReactNode {
  if (remainingG === undefined) {
    return <SpoolHero spool={spool} caption="now" />;
  }

  return (
    <SpoolHero spool={{ ...spool, remainingG }} caption={`was ${formatGrams(spool.remainingG)}`} />
  );
}
