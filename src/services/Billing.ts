export interface BillingProduct {
  /** The store's localised price, for example `€14.99`. */
  displayPrice: string;
}

/** `isPro` is false after a cancelled purchase, and when there is nothing to restore. */
export type BillingResult =
  | { isPro: true; purchasedAt: string; receipt: string }
  | { isPro: false; purchasedAt: null; receipt: null };

/** The one-time Pro unlock. A store error rejects the promise. */
export interface Billing {
  /** Returns null when this build cannot sell Pro. */
  getProduct(): Promise<BillingProduct | null>;
  purchase(): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
