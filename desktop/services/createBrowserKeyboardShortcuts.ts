import type { KeyboardShortcuts, Shortcut } from '@/services/KeyboardShortcuts';
import { ListenerList } from './ListenerList';
import { matchShortcut } from './matchShortcut';

/** react-native-web renders each `Modal` outside the root element. */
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
    if (!(event instanceof KeyboardEvent) || event.repeat) {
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

  // A Modal closes itself when Escape is released. A dialog that a `close` listener opened on
  // keydown would therefore be dismissed by the same key press.
  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !isModalOpen()) {
      event.stopPropagation();
      listeners.close.notifyLatest();
    }
  }

  // TextInput stops the propagation of key events, so these listen in the capture phase.
  window.addEventListener('keydown', handleKeyDown, { capture: true });
  window.addEventListener('keyup', handleKeyUp, { capture: true });

  return { subscribe: (shortcut, listener) => listeners[shortcut].subscribe(listener) };
}
