import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { SpoolPickerSheet } from '@/components/spools/SpoolPickerSheet';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** What the open picker is for. */
export interface SpoolRequest {
  selectedId?: string | null;
  replacedSpoolId?: string;
  excludedIds: string[];
  onSelect: (spoolId: string) => void;
  onRemove?: () => void;
}

export interface UsageSpoolPickerHandle {
  open: (request: SpoolRequest) => void;
}

interface UsageSpoolPickerProps {
  ref: Ref<UsageSpoolPickerHandle>;
}

/** The picker that the spool rows share. It holds the request, so opening renders no field again. */
export function UsageSpoolPicker({ ref }: UsageSpoolPickerProps): ReactNode {
  const { createRecord } = useAppNavigation();
  const [request, setRequest] = useState<SpoolRequest | null>(null);
  useImperativeHandle(ref, () => ({ open: setRequest }), []);

  return (
    request && (
      <SpoolPickerSheet
        isOpen
        selectedId={request.selectedId ?? ''}
        replacedSpoolId={request.replacedSpoolId}
        excludedIds={request.excludedIds}
        clearLabel="Remove from this print"
        onSelect={spool => request.onSelect(spool.id)}
        onAdd={() => createRecord('SpoolEditor', request.onSelect)}
        onClear={request.onRemove}
        onClose={() => setRequest(null)}
      />
    )
  );
}
