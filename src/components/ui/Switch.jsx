import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii, useAnimatedTarget, useTheme } from '../../theme';
import { ToggleTarget } from './ToggleTarget';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.75;

export function Switch({ value, ...toggleProps }) {
  const { colors } = useTheme();
  const progress = useAnimatedTarget(value ? 1 : 0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * THUMB_TRAVEL },
      { scale: OFF_THUMB_SCALE + progress.get() * (1 - OFF_THUMB_SCALE) },
    ],
  }));
  const trackColor = value ? colors.accentStrong : colors.border;
  const thumbColor = value ? colors.onAccent : colors.borderStrong;

  return (
    <ToggleTarget role="switch" value={value} {...toggleProps}>
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </ToggleTarget>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.full },
  thumb: { width: 24, height: 24, borderRadius: radii.full },
});
