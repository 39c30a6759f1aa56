import type { Maintenance } from '@/domain/records/maintenance';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useRunAction } from '@/hooks/useRunAction';
import { MAINTENANCE_APPEARANCES } from './maintenanceAppearances';

export function useDeleteMaintenance(): (entry: Maintenance, onDeleted?: () => void) => void {
  const runAction = useRunAction();
  const deleteRecord = useDeleteRecord();

  return ({ id, type }, onDeleted) =>
    runAction(async () => {
      if (
        await deleteRecord({ type: 'maintenance', id, name: MAINTENANCE_APPEARANCES[type].label })
      ) {
        onDeleted?.();
      }
    });
}
