import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs as it does on a phone. It reads its native module when imported.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: jest.fn(),
};
const { createNativeNetworkMonitor } = jest.requireActual('@/services/native/networkMonitor');

async function subscribeWithState(isConnected: boolean | null) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
  const states: boolean[] = [];
  const unsubscribe = createNativeNetworkMonitor().subscribe(isOnline => states.push(isOnline));
  await new Promise(setImmediate);
  return { states, unsubscribe };
}

function emitState(type: string, isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });
}

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the initial isConnected %s as %s', async (isConnected, expected) => {
  const { states } = await subscribeWithState(isConnected);

  expect(states).toEqual([expected]);
});

it('reports going offline and online again', async () => {
  const { states } = await subscribeWithState(true);

  emitState('none', false);
  emitState('wifi', true);

  expect(states).toEqual([true, false, true]);
});

it('ignores a change of network type', async () => {
  const { states } = await subscribeWithState(true);

  emitState('cellular', true);

  expect(states).toEqual([true]);
});

it('stops after unsubscribing', async () => {
  const { states, unsubscribe } = await subscribeWithState(true);

  unsubscribe();
  emitState('none', false);

  expect(states).toEqual([true]);
});

it('makes no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected'));

  await subscribeWithState(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});
