import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readInventoryTable } from '@/importers/spools/readInventoryTable';
import type { InventoryTable } from '@/importers/spools/table/InventoryTable';
import type { PickedFile } from '@/services/FilePicker';

/** Reads an inventory file into a table and releases the file. */
export function useInventoryFile(): UseMutationResult<InventoryTable, Error, PickedFile> {
  return useMutation({
    mutationFn: file => readInventoryTable(file).finally(() => file.release()),
    networkMode: 'always',
    gcTime: 0,
  });
}
