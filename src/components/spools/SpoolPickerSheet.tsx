import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import { listSelectableSpools } from '@/database/spools/listSpools';
import type { SpoolWithStock } from '@/domain/records/spool';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { SpoolStockGauge } from './SpoolStockGauge';

function buildSpoolOption(spool: SpoolWithStock): PickerOption {
  return {
    value: spool.id,
    label: spool.colorName,
    description: joinDetails([describeSpool(spool), spool.location]),
    detail: spool.archived ? 'Archived' : formatGrams(spool.remainingG),
    renderLeading: () => <SpoolStockGauge spool={spool} size={40} />,
  };
}

interface SpoolPickerSheetProps extends RecordPickerProps<SpoolWithStock> {
  /** Spools of the same filament as this one are listed first. */
  replacedSpoolId?: string;
}

export function SpoolPickerSheet({ replacedSpoolId, ...props }: SpoolPickerSheetProps): ReactNode {
  const { includesArchived } = props;

  return (
    <RecordPickerSheet
      {...props}
      recordName="spool"
      readPage={(reader, searchText, range) =>
        listSelectableSpools(reader, { searchText, includesArchived, replacedSpoolId }, range)
      }
      buildOption={buildSpoolOption}
    />
  );
}
