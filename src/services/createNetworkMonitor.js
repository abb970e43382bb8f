import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '../domain/createEmitter';

export function createNetworkMonitor() {
  const changes = createEmitter();
  let isConnected = true;

  // The default reachability check polls a Google URL, and the app contacts no third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // `null` means unknown, which must not hold back a call that could succeed.
    const nextIsConnected = state.isConnected !== false;
    if (nextIsConnected !== isConnected) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    }
  });

  return { isConnected: () => isConnected, subscribeToChanges: changes.subscribe };
}
