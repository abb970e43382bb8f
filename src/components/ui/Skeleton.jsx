import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii, useLoopProgress, useTheme } from '../../theme';

const PULSE_PERIOD_MS = 1600;

export function Skeleton({ width, height = 14, radius = radii.artworkSmall, style, testID }) {
  const { colors } = useTheme();
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos(progress.get() * 2 * Math.PI),
  }));
  const shapeStyle = { width, height, borderRadius: radius, backgroundColor: colors.border };

  return <Animated.View aria-hidden style={[shapeStyle, style, pulseStyle]} testID={testID} />;
}
