const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case and accents, which SQLite's `like` does for ASCII only. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/**
 * Returns the items whose text contains every word of `query`. Those that contain them as whole
 * words come first, so that `7` finds #7 before #70. The order is otherwise kept.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): readonly Item[] {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) {
    return items;
  }
  const wholeWordMatches: Item[] = [];
  const partialMatches: Item[] = [];
  for (const item of items) {
    const text = normalizeSearchText(getText(item));
    if (terms.every(term => text.includes(term))) {
      const words = text.split(/\s+/);
      const hasWholeWords = terms.every(term => words.includes(term) || words.includes(`#${term}`));
      (hasWholeWords ? wholeWordMatches : partialMatches).push(item);
    }
  }
  return [...wholeWordMatches, ...partialMatches];
}
