import type { Unsubscribe } from './Subscription';

/** The desktop window's lifecycle. */
export interface AppWindow {
  /** Calls `listener` once a new version is downloaded. `installUpdate` reloads the window. */
  subscribeToUpdate(listener: (installUpdate: () => void) => void): Unsubscribe;
  /** Makes closing or reloading the window ask first, until the returned function is called. */
  preventUnload(): Unsubscribe;
}
