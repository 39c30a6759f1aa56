const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case and accents, which SQLite's `like` does for ASCII only. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
