import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { getApiErrorCode } from '@/api/ApiError';
import { requestCode, verifyCode, type Session } from '@/api/auth';
import { claimPurchase } from '@/api/entitlement';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { useSyncEngine } from '@/contexts/SyncContext';
import { getSyncState } from '@/database/sync/syncState';
import { useEntitlement } from '@/hooks/pro/useEntitlement';

/** Why a correct code did not lead to a sign-in. */
export type SignInRefusal = 'noPro' | 'receiptClaimed' | 'receiptInvalid';
export type SignInOutcome = 'signedIn' | 'proRestored' | 'mergeDeclined' | SignInRefusal;

export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const engine = useSyncEngine();
  return useMutation({ mutationFn: email => requestCode(engine.createClient(), { email }) });
}

/** Verifies a code, settles Pro between the account and the device, and starts sync. */
export function useCodeVerification(
  email: string,
): UseMutationResult<SignInOutcome, Error, string> {
  const engine = useSyncEngine();
  const database = useDatabase();
  const { confirm } = useDialog();
  const { entitlement, updateEntitlement } = useEntitlement();
  // A code works once, so a retry after a later step failed continues with its session.
  const verifiedSession = useRef<Session | null>(null);

  async function confirmMerge(session: Session): Promise<boolean> {
    const { accountId } = await getSyncState(database);
    if (accountId === null || accountId === session.accountId) {
      return true;
    }
    return confirm({
      title: 'Merge into this account?',
      message: `This logbook last synced with a different account. Everything on this device will be added to ${session.email}. To keep them apart, cancel and use Delete all data first.`,
      confirmLabel: 'Merge and sync',
    });
  }

  async function claimReceipt(session: Session, receipt: string): Promise<SignInRefusal | null> {
    try {
      await claimPurchase(engine.createClient(session.token), { receipt });
      return null;
    } catch (error) {
      switch (getApiErrorCode(error)) {
        case 'receipt_already_claimed':
          return 'receiptClaimed';
        case 'invalid_receipt':
          return 'receiptInvalid';
        default:
          throw error;
      }
    }
  }

  /** The merge is confirmed first, because a claim binds the purchase to the account for good. */
  async function checkAccount(session: Session): Promise<SignInOutcome | null> {
    const receipt = session.isPro ? null : entitlement.receipt;
    if (!session.isPro && receipt === null) {
      return 'noPro';
    }
    if (!(await confirmMerge(session))) {
      return 'mergeDeclined';
    }
    return receipt === null ? null : claimReceipt(session, receipt);
  }

  async function signIn(code: string): Promise<SignInOutcome> {
    verifiedSession.current ??= await verifyCode(engine.createClient(), { email, code });
    const session = verifiedSession.current;
    const refusal = await checkAccount(session);
    if (refusal !== null) {
      engine.discardToken(session.token);
      return refusal;
    }
    const { accountId, purchasedAt } = session;
    await updateEntitlement(
      entitlement.isPro
        ? { accountId }
        : { isPro: true, source: 'restored', purchasedAt, accountId },
    );
    await engine.signIn(session);
    return entitlement.isPro ? 'signedIn' : 'proRestored';
  }

  return useMutation({ mutationFn: signIn });
}
