import type { KeyboardShortcuts, Shortcut } from '@/services/KeyboardShortcuts';
import { ListenerList } from '@/utils/ListenerList';
import { matchShortcut } from './matchShortcut';

/** react-native-web renders each `Modal` outside the root element, and closes it on Escape. */
function isModalOpen(): boolean {
  return document.querySelector('body > :not(#root) [aria-modal]') !== null;
}

function isTextInput(target: EventTarget | null): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

export function createBrowserKeyboardShortcuts(): KeyboardShortcuts {
  const listeners: Record<Shortcut, ListenerList> = {
    new: new ListenerList(),
    search: new ListenerList(),
    save: new ListenerList(),
    close: new ListenerList(),
  };

  function handleKeyDown(event: KeyboardEvent): void {
    // Autofill fires keydown events that are not KeyboardEvents and have no key.
    if (!(event instanceof KeyboardEvent) || event.repeat || event.isComposing) {
      return;
    }
    const shortcut = matchShortcut(event, isTextInput(event.target));
    if (!shortcut || listeners[shortcut].isEmpty || (shortcut !== 'save' && isModalOpen())) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    listeners[shortcut].notifyLatest();
  }

  // TextInput stops the propagation of key events, so this listens in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { capture: true });

  return { subscribe: (shortcut, listener) => listeners[shortcut].subscribe(listener) };
}
