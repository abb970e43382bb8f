import { useEffect, useRef, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { durationsMs } from '../../theme';
import { AppText } from './AppText';

const easeOut = Easing.out(Easing.cubic);

/** Counts to each new `value`. */
export function AnimatedNumber({ value, formatValue = formatInteger, ...textProps }) {
  const isMotionReduced = useReducedMotion();
  const [frameValue, setFrameValue] = useState(value);
  const frameValueRef = useRef(value);

  useEffect(() => {
    const startValue = frameValueRef.current;
    if (isMotionReduced || startValue === value) {
      return undefined;
    }
    let startTimeMs;
    let frameId = requestAnimationFrame(function renderFrame(timeMs) {
      startTimeMs ??= timeMs;
      const progress = Math.min(1, (timeMs - startTimeMs) / durationsMs.count);
      frameValueRef.current = value - (value - startValue) * (1 - easeOut(progress));
      setFrameValue(frameValueRef.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(renderFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [value, isMotionReduced]);

  return (
    <AppText isTabular aria-label={formatValue(value)} {...textProps}>
      {formatValue(isMotionReduced ? value : frameValue)}
    </AppText>
  );
}
