import type { KeyboardShortcuts, Shortcut } from '@/services/KeyboardShortcuts';
import type { Unsubscribe } from '@/services/Subscription';

export class FakeKeyboardShortcuts implements KeyboardShortcuts {
  /** Most recent first. */
  private subscriptions: { shortcut: Shortcut; listener: () => void }[] = [];

  subscribe(shortcut: Shortcut, listener: () => void): Unsubscribe {
    const subscription = { shortcut, listener };
    this.subscriptions.unshift(subscription);
    return () => {
      this.subscriptions = this.subscriptions.filter(other => other !== subscription);
    };
  }

  pressShortcut(shortcut: Shortcut): void {
    this.subscriptions.find(subscription => subscription.shortcut === shortcut)?.listener();
  }
}
