import { DeviceEventEmitter, NativeModules } from 'react-native';

// A reachability check repeats forever, which on real timers would keep Jest from exiting.
jest.useFakeTimers();

NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};

// The real library runs here, and it reads its native module on import.
const { createNetworkMonitor } = require('../../../src/services/createNetworkMonitor');

let networkMonitor;

beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  networkMonitor = createNetworkMonitor();
  await jest.advanceTimersByTimeAsync(0);
});

function emitConnection(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
}

test('sends no reachability request', () => {
  emitConnection(true);

  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [false, false],
  [null, true],
])('reports the native isConnected %s as %s', (nativeValue, expectedValue) => {
  emitConnection(nativeValue);

  expect(networkMonitor.isConnected()).toBe(expectedValue);
});

test('notifies a listener only when the connection changes', () => {
  const listener = jest.fn();
  networkMonitor.subscribeToChanges(listener);

  [true, false, false, true].forEach(emitConnection);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
