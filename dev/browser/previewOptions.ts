import { z } from 'zod';
import { DATABASE_FAULTS } from '../common/FaultySqlDriver';

const STORAGE_KEY = 'previewOptions';

const previewOptionsSchema = z.object({
  scenario: z.enum(['empty', 'sample', 'free-limit', 'usual', 'large']).default('empty'),
  /** Each device of a scenario has its own logbook. */
  device: z.coerce.number().int().min(1).default(1),
  billing: z.enum(['success', 'cancel', 'failure', 'unavailable']).default('success'),
  /** A comma-separated list. */
  denied: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(z.enum(['camera', 'photoLibrary', 'notifications'])))
    .default([]),
  network: z.enum(['online', 'offline']).default('online'),
  database: z.enum(DATABASE_FAULTS).optional(),
  theme: z.enum(['dark', 'light', 'system']).optional(),
});

/** The query parameters of the preview's address. */
export type PreviewQuery = z.input<typeof previewOptionsSchema>;
export type PreviewOptions = z.output<typeof previewOptionsSchema>;

const OPTION_NAMES = Object.keys(previewOptionsSchema.shape);

function isRootAddressEntered(): boolean {
  const [entry] = performance.getEntriesByType('navigation');
  const isNewVisit = entry instanceof PerformanceNavigationTiming && entry.type === 'navigate';
  return isNewVisit && location.pathname === '/';
}

/**
 * Returns the options in the address, and moves them to `sessionStorage`, because navigation
 * rewrites the address. They last until the tab is given other options, or `/` is entered.
 */
export function loadPreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const optionEntries = [...url.searchParams].filter(([name]) => OPTION_NAMES.includes(name));
  if (optionEntries.length > 0 || isRootAddressEntered()) {
    sessionStorage.setItem(STORAGE_KEY, new URLSearchParams(optionEntries).toString());
  }

  OPTION_NAMES.forEach(name => url.searchParams.delete(name));
  history.replaceState(history.state, '', url);

  const storedQuery = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? '');
  return previewOptionsSchema.parse(Object.fromEntries(storedQuery));
}
