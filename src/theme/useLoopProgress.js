import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';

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
