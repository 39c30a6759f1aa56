import type { Unsubscribe } from './Subscription';

export type Shortcut = 'new' | 'search' | 'save' | 'close';

export interface KeyboardShortcuts {
  /** Only the most recent subscriber of `shortcut` is called, so the topmost view handles it. */
  subscribe(shortcut: Shortcut, listener: () => void): Unsubscribe;
}
