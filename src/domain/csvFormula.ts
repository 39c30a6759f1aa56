/** Matches text that a spreadsheet could run as a formula. A CSV export prefixes it with `'`. */
export const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;

/** Returns `cell` without the apostrophe that an export put before a formula character. */
export function unescapeFormula(cell: string): string {
  const text = cell.slice(1);
  return cell.startsWith("'") && FORMULA_PATTERN.test(text) ? text : cell;
}
