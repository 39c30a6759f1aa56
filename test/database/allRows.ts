import type { PageRange } from '@/database/PageRange';

/** SQLite reads a negative limit as no limit. */
export const ALL_ROWS: PageRange = { offset: 0, limit: -1 };
