/** Keeps a number on the same line as its unit. */
export const NO_BREAK_SPACE = '\u00A0';

/** Joins the parts that are present: `Today · MK4S`. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
