import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DISABLED_OPACITY, durationsMs, pressScales } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

export function PressableScale({
  pressedScale = pressScales.control,
  disabled = false,
  disabledOpacity = DISABLED_OPACITY,
  style,
  ...pressableProps
}) {
  const pressProgress = useSharedValue(0);
  const scaleDelta = useReducedMotion() ? 0 : pressedScale - 1;
  const restOpacity = disabled ? disabledOpacity : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 + pressProgress.get() * scaleDelta }],
  }));

  function animatePress(targetValue) {
    pressProgress.set(withTiming(targetValue, { duration: durationsMs.press }));
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
