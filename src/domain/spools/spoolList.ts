export const SPOOL_TABS = ['active', 'low', 'empty', 'archived'] as const;
export const SPOOL_SORTS = ['recent', 'lightest', 'color', 'brand', 'number'] as const;

export type SpoolTab = (typeof SPOOL_TABS)[number];
export type SpoolSort = (typeof SPOOL_SORTS)[number];

export const DEFAULT_SPOOL_TAB: SpoolTab = 'active';
export const DEFAULT_SPOOL_SORT: SpoolSort = 'recent';
