import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, type RefObject } from 'react';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';

/** Asks before the screen or the window closes with changes. A save may close it without asking. */
export function useDiscardGuard(hasChanges: boolean, isSavingRef: RefObject<boolean>): void {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { appWindow } = useServices();

  useEffect(() => (hasChanges ? appWindow?.preventUnload() : undefined), [appWindow, hasChanges]);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavingRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });
}
