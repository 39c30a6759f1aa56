import type { Unsubscribe } from '@/services/Subscription';

type Listener<Value> = (value: Value) => void;

export class ListenerList<Value = void> {
  /** Each entry is an object, so that one function can be subscribed twice. */
  private entries: { listener: Listener<Value> }[] = [];

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  subscribe(listener: Listener<Value>): Unsubscribe {
    const entry = { listener };
    this.entries = [...this.entries, entry];
    return () => {
      this.entries = this.entries.filter(other => other !== entry);
    };
  }

  notifyAll(value: Value): void {
    this.entries.forEach(({ listener }) => listener(value));
  }

  notifyLatest(value: Value): void {
    this.entries.at(-1)?.listener(value);
  }
}
