import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useAnimatedTarget, useColor } from '../../theme';

const HEIGHT = 16;
const HALF_WAVELENGTH = 19;

// Longer than any card. The bar crops it, so no measuring is needed.
const HALF_WAVE_COUNT = 32;
const WAVE_WIDTH = HALF_WAVELENGTH * HALF_WAVE_COUNT;
const WAVE_PATH =
  `M2 ${HEIGHT / 2}q${HALF_WAVELENGTH / 2} -8 ${HALF_WAVELENGTH} 0` +
  `t${HALF_WAVELENGTH} 0`.repeat(HALF_WAVE_COUNT - 1);

function Wave({ color }) {
  return (
    <Svg width={WAVE_WIDTH} height={HEIGHT}>
      <Path
        d={WAVE_PATH}
        fill="none"
        stroke={useColor(color)}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function PreviewProgressBar({ progress }) {
  const animatedProgress = useAnimatedTarget(progress);
  const playedStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View aria-hidden style={styles.bar}>
      <Wave color="outline" />
      <Animated.View style={[styles.played, playedStyle]}>
        <Wave color="accent" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: HEIGHT, overflow: 'hidden' },
  played: { position: 'absolute', height: HEIGHT, overflow: 'hidden' },
});
