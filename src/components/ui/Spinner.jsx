import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLoopProgress } from '../../theme';
import { ProgressRing } from './ProgressRing';

const ROTATION_PERIOD_MS = 900;

export function Spinner({ size = 24, color = 'accent', label = 'Loading', style, ...viewProps }) {
  const progress = useLoopProgress(ROTATION_PERIOD_MS);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }],
  }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[{ width: size, height: size }, style, rotationStyle]}
      {...viewProps}
    >
      <ProgressRing progress={0.7} size={size} color={color} trackColor="transparent" />
    </Animated.View>
  );
}
