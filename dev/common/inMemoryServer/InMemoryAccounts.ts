import type { Clock } from '@/services/Clock';
import { createId } from '@/utils/ids';
import { MS_PER_MINUTE } from '@/utils/units';
import { InMemoryDataset } from './InMemoryDataset';
import { RouteError } from './RouteError';

export const CODE_LIFETIME_MS = 10 * MS_PER_MINUTE;
const MAX_FAILURES_PER_CODE = 5;
const RECEIPT_PREFIX = 'dev-receipt:';

export interface InMemoryAccount {
  id: string;
  email: string;
  /** Null while the account has no Pro. */
  purchasedAt: string | null;
  receipts: Set<string>;
  tokens: Set<string>;
  dataset: InMemoryDataset;
}

interface SignInCode {
  code: string;
  expiresAtMs: number;
  failureCount: number;
}

export class InMemoryAccounts {
  lastMail: { recipient: string; code: string } | null = null;
  private readonly accounts = new Map<string, InMemoryAccount>();
  private readonly codes = new Map<string, SignInCode>();

  constructor(private readonly clock: Clock) {}

  sendCode(email: string): void {
    const code = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
    const expiresAtMs = this.clock.getTime() + CODE_LIFETIME_MS;
    this.codes.set(email, { code, expiresAtMs, failureCount: 0 });
    this.lastMail = { recipient: email, code };
  }

  consumeCode(email: string, code: string): void {
    const stored = this.codes.get(email);
    if (
      stored === undefined ||
      stored.expiresAtMs <= this.clock.getTime() ||
      stored.failureCount >= MAX_FAILURES_PER_CODE
    ) {
      throw new RouteError(400, 'expired_code');
    }
    if (stored.code !== code) {
      stored.failureCount += 1;
      throw new RouteError(400, 'invalid_code');
    }
    this.codes.delete(email);
  }

  findAccount(email: string): InMemoryAccount | undefined {
    return this.accounts.get(email);
  }

  /** Returns a new token, and creates the account if `email` has none. */
  createSession(email: string): { account: InMemoryAccount; token: string } {
    const account = this.accounts.get(email) ?? {
      id: createId(),
      email,
      purchasedAt: null,
      receipts: new Set(),
      tokens: new Set(),
      dataset: new InMemoryDataset(this.clock),
    };
    const token = createId();
    account.tokens.add(token);
    this.accounts.set(email, account);
    return { account, token };
  }

  authenticateToken(token: string): InMemoryAccount {
    const account = [...this.accounts.values()].find(({ tokens }) => tokens.has(token));
    if (account === undefined) {
      throw new RouteError(401, 'unauthorized');
    }
    return account;
  }

  claimPurchase(account: InMemoryAccount, receipt: string): void {
    if (!receipt.startsWith(RECEIPT_PREFIX)) {
      throw new RouteError(400, 'invalid_receipt');
    }
    const owner = [...this.accounts.values()].find(({ receipts }) => receipts.has(receipt));
    if (owner !== undefined && owner !== account) {
      throw new RouteError(409, 'receipt_already_claimed');
    }
    account.receipts.add(receipt);
    account.purchasedAt ??= new Date(this.clock.getTime()).toISOString();
  }

  deleteAccount(account: InMemoryAccount): void {
    account.tokens.clear();
    this.accounts.delete(account.email);
  }
}
