import type { Billing } from './Billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing is unavailable: this build has no store adapter.'));
}

/** The `Billing` of a build without a store adapter. Pro then arrives by signing in. */
export const unavailableBilling: Billing = {
  getProduct: () => Promise.resolve(null),
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
