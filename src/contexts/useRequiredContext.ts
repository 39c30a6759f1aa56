import { useContext, type Context } from 'react';

/** Returns the value of `context`, and throws if the caller has no `providerName` ancestor. */
export function useRequiredContext<Value>(
  context: Context<Value>,
  providerName: string,
): NonNullable<Value> {
  const value = useContext(context);
  if (value === null || value === undefined) {
    throw new Error(`This hook must be called inside ${providerName}.`);
  }
  return value;
}
