import { useCallback } from 'react';
import { useToast } from '@/contexts/ToastContext';

/** Returns a function that starts a one-tap write, and offers Retry in a toast if it fails. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const { showToast } = useToast();

  return useCallback(
    function runAction(action) {
      action().catch((error: unknown) => {
        console.warn('The action failed.', error);
        showToast({
          message: 'That didn’t work. Nothing was changed.',
          isError: true,
          action: { label: 'Retry', onPress: () => runAction(action) },
        });
      });
    },
    [showToast],
  );
}
