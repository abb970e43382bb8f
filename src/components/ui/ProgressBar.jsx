import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durationsMs, radii, useAnimatedTarget, useColor } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

/** `progress` is 0..1. Without `label`, the bar is hidden from screen readers. */
export function ProgressBar({
  progress,
  label,
  color = 'accent',
  trackColor = 'border',
  height = 4,
  style,
  testID,
}) {
  const fraction = clampProgress(progress);
  const animatedFraction = useAnimatedTarget(fraction, durationsMs.progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));

  return (
    <View
      style={[styles.track, { height, backgroundColor: useColor(trackColor) }, style]}
      testID={testID}
      {...getProgressAccessibilityProps(fraction, label)}
    >
      <Animated.View style={[styles.fill, { backgroundColor: useColor(color) }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.full },
});
