import { useMutation } from '@tanstack/react-query';
import { getApiErrorCode } from '@/api/ApiError';
import { useDialog } from '@/contexts/DialogContext';
import { useSyncEngine } from '@/contexts/SyncContext';
import { useToast } from '@/contexts/ToastContext';
import { useEntitlement } from '@/hooks/pro/useEntitlement';
import { formatCount } from '@/utils/formatNumber';

interface AccountActions {
  isDeleting: boolean;
  /** Each asks first, and reports its result in a toast. */
  confirmSignOut: () => Promise<void>;
  confirmAccountDeletion: () => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const engine = useSyncEngine();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { entitlement } = useEntitlement();

  const signOut = useMutation({
    mutationFn: () => engine.signOut(),
    onSuccess: () => showToast({ message: 'Signed out. Your logbook is still here.' }),
    onError: () => showToast({ message: 'Couldn’t sign out. Try again.', isError: true }),
  });
  const deletion = useMutation({
    mutationFn: () => engine.deleteAccount(),
    onSuccess: () => showToast({ message: 'Account deleted. Your logbook is still here.' }),
    onError: error => {
      const isUnauthorized = getApiErrorCode(error) === 'unauthorized';
      const advice = isUnauthorized ? 'Sign in again first.' : 'Check your connection.';
      showToast({ message: `Couldn’t delete the account. ${advice}`, isError: true });
    },
  });

  async function confirmSignOut(): Promise<void> {
    const { pendingCount } = engine.store.getState();
    const pendingNote =
      pendingCount > 0
        ? ` ${formatCount(pendingCount, 'change')} won’t reach your other devices until you sign in again.`
        : '';
    const message = `Sync stops. Your logbook and Pro stay on this device.${pendingNote}`;
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      signOut.mutate();
    }
  }

  async function confirmAccountDeletion(): Promise<void> {
    const proNote =
      entitlement.receipt === null ? ' Signing in will no longer bring Pro to a new device.' : '';
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: `The cloud copy of your logbook and photos is deleted for good. Each device keeps what it already has.${proNote}`,
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return { isDeleting: deletion.isPending, confirmSignOut, confirmAccountDeletion };
}
