import { createObservableFlag } from './createObservableFlag';

export function createFakeAppLifecycle() {
  const foreground = createObservableFlag();
  return {
    isForeground: foreground.getValue,
    subscribeToChanges: foreground.subscribe,

    setForeground: foreground.setValue,
    dropSubscriptions: foreground.removeAllListeners,
  };
}
