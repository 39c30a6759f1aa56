import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import type { SlicerFill } from '@/domain/slicer/buildSlicerFill';
import type { PlateChoice } from '@/hooks/slicer/useSlicerImport';
import { joinDetails } from '@/utils/formatText';
import { describeTotals } from './describeSlicerFill';
import { PlateThumbnail } from './PlateThumbnail';

interface PlateSheetProps {
  choices: PlateChoice[];
  onSelect: (fill: SlicerFill) => void;
  onClose: () => void;
}

export function PlateSheet({ choices, onSelect, onClose }: PlateSheetProps): ReactNode {
  return (
    <Sheet isOpen title="Choose a plate" onClose={onClose}>
      <ListCard>
        {choices.map(({ plate, fill }) => (
          <ListRow
            key={plate.plateNumber}
            leading={<PlateThumbnail fill={fill} size={56} />}
            title={joinDetails([`Plate ${plate.plateNumber}`, plate.objectNames.join(', ')])}
            subtitle={describeTotals(fill)}
            hasChevron
            onPress={() => onSelect(fill)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
