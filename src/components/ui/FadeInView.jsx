import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, easings, ENTER_TRANSLATE_Y } from '../../theme';

// The fade also runs under reduced motion; only the translation is dropped.
const FADE_CONFIG = {
  duration: durationsMs.enter,
  easing: easings.standard,
  reduceMotion: ReduceMotion.Never,
};

export function FadeInView({ style, ...viewProps }) {
  const progress = useSharedValue(0);
  const startTranslateY = useReducedMotion() ? 0 : ENTER_TRANSLATE_Y;

  useEffect(() => {
    progress.set(withTiming(1, FADE_CONFIG));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * startTranslateY }],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
