import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs, easings } from './motion';

/** Returns a shared value that starts at `targetValue` and eases to each new one. */
export function useAnimatedTarget(targetValue, durationMs = durationsMs.fast) {
  const animatedValue = useSharedValue(targetValue);

  useEffect(() => {
    animatedValue.set(withTiming(targetValue, { duration: durationMs, easing: easings.standard }));
  }, [animatedValue, targetValue, durationMs]);

  return animatedValue;
}
