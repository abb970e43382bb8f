import { createObservableFlag } from './createObservableFlag';

export function createFakeNetworkMonitor() {
  const connection = createObservableFlag();
  return {
    isConnected: connection.getValue,
    subscribeToChanges: connection.subscribe,

    setConnected: connection.setValue,
    dropSubscriptions: connection.removeAllListeners,
  };
}
