import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import type { PrintListItem } from '@/database/printJobs/listPrintJobs';
import { usePrintActions } from '@/hooks/prints/usePrintActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PrintRow } from './PrintRow';

interface SwipeablePrintRowProps {
  print: PrintListItem;
}

export const SwipeablePrintRow = memo(function SwipeablePrintRow({
  print,
}: SwipeablePrintRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { logPrint, deletePrint } = usePrintActions();

  return (
    <SwipeableRow
      recordId={print.id}
      title={print.name}
      actions={[
        { label: 'Duplicate', icon: Copy, onPress: () => logPrint({ duplicateOfId: print.id }) },
        {
          label: 'Edit',
          icon: Pencil,
          tone: 'info',
          onPress: () => navigate('PrintEditor', { printJobId: print.id }),
        },
        { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deletePrint(print.id) },
      ]}
    >
      <PrintRow print={print} />
    </SwipeableRow>
  );
});
