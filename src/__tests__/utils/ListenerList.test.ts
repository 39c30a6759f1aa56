import { ListenerList } from '@/utils/ListenerList';

function subscribeTwoListeners() {
  const listeners = new ListenerList();
  const calls: string[] = [];
  listeners.subscribe(() => calls.push('first'));
  const unsubscribeSecond = listeners.subscribe(() => calls.push('second'));
  return { listeners, calls, unsubscribeSecond };
}

it('notifyAll calls the listeners in subscription order', () => {
  const { listeners, calls } = subscribeTwoListeners();

  listeners.notifyAll();

  expect(calls).toEqual(['first', 'second']);
});

it('notifyLatest calls only the most recent listener', () => {
  const { listeners, calls } = subscribeTwoListeners();

  listeners.notifyLatest();

  expect(calls).toEqual(['second']);
});

it('notifyLatest calls the previous listener once the most recent one unsubscribes', () => {
  const { listeners, calls, unsubscribeSecond } = subscribeTwoListeners();
  unsubscribeSecond();

  listeners.notifyLatest();

  expect(calls).toEqual(['first']);
});
