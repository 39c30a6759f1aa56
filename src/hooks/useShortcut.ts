import { useEffect, useEffectEvent } from 'react';
import { useIsScreenActive } from '@/contexts/ScreenActivityContext';
import { useServices } from '@/contexts/ServicesContext';
import type { Shortcut } from '@/services/KeyboardShortcuts';

/** Calls `listener` for `shortcut` while `isEnabled` is true and no screen covers the caller. */
export function useShortcut(shortcut: Shortcut, listener: () => void, isEnabled = true): void {
  const { keyboardShortcuts } = useServices();
  const isActive = useIsScreenActive();
  const handleShortcut = useEffectEvent(listener);

  useEffect(() => {
    if (!isActive || !isEnabled) {
      return undefined;
    }
    return keyboardShortcuts?.subscribe(shortcut, () => {
      handleShortcut();
    });
  }, [keyboardShortcuts, shortcut, isActive, isEnabled]);
}
