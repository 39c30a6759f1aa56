const NO_BREAK_SPACE = '\u00A0';

/** Keeps a short phrase, such as a number and its unit, on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Joins the parts that are present: `Today · MK4S`. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
