/**
 * Returns the entries of `values` whose input differs between `initialInput` and `currentInput`.
 * An editor writes only these, so that it does not revert a change synced while it was open.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialInput: Record<string, unknown>,
  currentInput: Record<string, unknown>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key]) => JSON.stringify(initialInput[key]) !== JSON.stringify(currentInput[key]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
