import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import type { SpoolWithStock } from '@/domain/records/spool';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { useSelectableSpools } from '@/hooks/spools/useSpools';
import { formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { SpoolStockGauge } from './SpoolStockGauge';

function buildSpoolOption(spool: SpoolWithStock): PickerOption {
  return {
    value: spool.id,
    label: spool.colorName,
    description: joinDetails([describeSpool(spool), spool.location]),
    detail: spool.archived ? 'Archived' : formatGrams(spool.remainingG),
    keywords: spool.material,
    renderLeading: () => <SpoolStockGauge spool={spool} size={40} />,
  };
}

export interface SpoolPickerSheetProps extends RecordPickerProps<SpoolWithStock> {
  /** Spools of the same filament as this one are listed first. */
  replacedSpoolId?: string;
}

export function SpoolPickerSheet({ replacedSpoolId, ...props }: SpoolPickerSheetProps): ReactNode {
  const { isOpen, includesArchived } = props;
  const spoolsQuery = useSelectableSpools({
    isEnabled: isOpen,
    includesArchived,
    replacedSpoolId,
  });
  return (
    <RecordPickerSheet
      {...props}
      recordName="spool"
      query={spoolsQuery}
      buildOption={buildSpoolOption}
    />
  );
}
