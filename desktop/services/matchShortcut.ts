import type { Shortcut } from '@/services/KeyboardShortcuts';

type KeyPress = Pick<KeyboardEvent, 'key' | 'ctrlKey' | 'metaKey' | 'altKey'>;

const MODIFIER_SHORTCUTS = new Map<string, Shortcut>([
  ['s', 'save'],
  ['enter', 'save'],
  ['k', 'search'],
]);

/** Browsers reserve Ctrl+N, so `new` is a single key. */
const SINGLE_KEY_SHORTCUTS = new Map<string, Shortcut>([
  ['n', 'new'],
  ['/', 'search'],
]);

/** Returns the shortcut for `keyPress`. Single keys are text while `isTyping` is true. */
export function matchShortcut(keyPress: KeyPress, isTyping: boolean): Shortcut | undefined {
  const key = keyPress.key.toLowerCase();
  // Windows reports AltGr, which types characters, as Ctrl+Alt.
  if (keyPress.altKey) {
    return undefined;
  }
  if (key === 'escape') {
    return 'close';
  }
  if (keyPress.ctrlKey || keyPress.metaKey) {
    return MODIFIER_SHORTCUTS.get(key);
  }
  return isTyping ? undefined : SINGLE_KEY_SHORTCUTS.get(key);
}
