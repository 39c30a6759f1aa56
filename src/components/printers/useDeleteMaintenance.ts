import type { Maintenance } from '@/domain/records/maintenance';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useRunAction } from '@/hooks/useRunAction';
import { MAINTENANCE_STYLES } from './maintenanceStyles';

export function useDeleteMaintenance(): (entry: Maintenance, onDeleted?: () => void) => void {
  const runAction = useRunAction();
  const deleteRecord = useDeleteRecord();

  return ({ id, type }, onDeleted) =>
    runAction(async () => {
      if (await deleteRecord({ type: 'maintenance', id, name: MAINTENANCE_STYLES[type].label })) {
        onDeleted?.();
      }
    });
}
