import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { PrintLinks } from '@/database/printJobs/getPrintLinks';
import { listSpoolIds } from '@/domain/prints/printDraft';
import { usePrintLinks } from '@/hooks/prints/printQueries';
import { type PrintForm } from './printForm';

/** Returns the records that the form refers to. It renders again when an id changes, not on typing. */
export function useDraftLinks({ control }: PrintForm, initialLinks: PrintLinks): PrintLinks {
  const ids = useWatch({
    control,
    compute: ({ printerId, projectId, todoId, usages }) => ({
      printerId,
      projectId,
      todoId,
      spoolIds: listSpoolIds(usages),
    }),
  });
  // `useWatch` returns the same object until an id changes.
  const [initialIds] = useState(ids);
  return usePrintLinks(ids, ids === initialIds ? initialLinks : undefined).data ?? initialLinks;
}
