import { AppState } from 'react-native';

// On iOS a system dialog or Control Center makes the app `inactive` while it is still on screen.
const isForegroundState = appState => appState !== 'background';

export function createAppLifecycle() {
  return {
    isForeground: () => isForegroundState(AppState.currentState),

    subscribeToChanges(listener) {
      let isForeground = isForegroundState(AppState.currentState);
      const subscription = AppState.addEventListener('change', appState => {
        if (isForegroundState(appState) !== isForeground) {
          isForeground = !isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
