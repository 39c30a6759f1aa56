import { v4 as createUuid } from 'uuid';
import type { Billing, BillingProduct, BillingResult } from '@/services/Billing';
import { systemClock, type Clock } from '@/services/Clock';

export type BillingOutcome = 'success' | 'cancel' | 'failure';

const NOT_PURCHASED: BillingResult = { isPro: false, purchasedAt: null, receipt: null };

/** A store whose receipts the server's dev entry accepts. */
export class FakeBilling implements Billing {
  /** How `purchase` ends. `failure` also makes `restore` reject. */
  outcome: BillingOutcome = 'success';
  product: BillingProduct | null = { displayPrice: '€14.99' };
  /** What the store account owns, and so what `restore` returns. */
  ownedPurchase: BillingResult = NOT_PURCHASED;

  constructor(private readonly clock: Clock = systemClock) {}

  async getProduct(): Promise<BillingProduct | null> {
    return this.product;
  }

  async purchase(): Promise<BillingResult> {
    this.throwIfFailing();
    if (this.outcome === 'cancel') {
      return NOT_PURCHASED;
    }
    if (!this.ownedPurchase.isPro) {
      this.ownedPurchase = {
        isPro: true,
        purchasedAt: new Date(this.clock.getTime()).toISOString(),
        receipt: `dev-receipt:${createUuid()}`,
      };
    }
    return this.ownedPurchase;
  }

  async restore(): Promise<BillingResult> {
    this.throwIfFailing();
    return this.ownedPurchase;
  }

  private throwIfFailing(): void {
    if (this.outcome === 'failure') {
      throw new Error('FakeBilling.outcome is "failure".');
    }
  }
}
