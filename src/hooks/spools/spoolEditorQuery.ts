import { getCostSettings } from '@/database/costSettings';
import { getSpoolSuggestions, type SpoolSuggestions } from '@/database/spools/getSpoolSuggestions';
import { getNextSpoolNumber, getSpool } from '@/database/spools/readSpools';
import type { SpoolWithStock } from '@/domain/records/spool';
import type { QueryDefinition } from '@/hooks/queryOptions';

export interface SpoolEditorData {
  /** The spool that is edited or duplicated. */
  sourceSpool: SpoolWithStock | null;
  nextSpoolNumber: number;
  currency: string;
  suggestions: SpoolSuggestions;
}

/** The data is null if `sourceSpoolId` names a spool that no longer exists. */
export function defineSpoolEditorQuery(
  sourceSpoolId?: string,
): QueryDefinition<SpoolEditorData | null> {
  return {
    key: ['spoolEditor', sourceSpoolId],
    read: async database => {
      const [sourceSpool, nextSpoolNumber, { currency }, suggestions] = await Promise.all([
        sourceSpoolId ? getSpool(database, sourceSpoolId) : null,
        getNextSpoolNumber(database),
        getCostSettings(database),
        getSpoolSuggestions(database),
      ]);
      return sourceSpoolId && !sourceSpool
        ? null
        : { sourceSpool, nextSpoolNumber, currency, suggestions };
    },
  };
}
