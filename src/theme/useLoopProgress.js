import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

// `useIsFocused` throws outside a navigator, where the error boundary and sheets render.
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    listener => {
      const unsubscribers = ['focus', 'blur'].map(type => navigation?.addListener(type, listener));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/**
 * Returns a shared value that runs from 0 to 1 every `periodMs`. It stays at 0 while `isEnabled` is
 * false, the screen is unfocused or motion is reduced.
 */
export function useLoopProgress(periodMs, isEnabled = true) {
  const progress = useSharedValue(0);
  const isFocused = useIsScreenFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => {
      cancelAnimation(progress);
      progress.set(0);
    };
  }, [isRunning, periodMs, progress]);

  return progress;
}
