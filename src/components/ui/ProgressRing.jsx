import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColor } from '../../theme';
import { clampProgress, getProgressAccessibilityProps } from './progress';

/** `progress` is 0..1; `children` are centred inside the ring. */
export function ProgressRing({
  progress,
  label,
  size = 96,
  strokeWidth = size / 10,
  color = 'accent',
  trackColor = 'border',
  children,
  style,
  testID,
}) {
  const fraction = clampProgress(progress);
  const arcColor = useColor(color);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View
      style={[styles.ring, { width: size, height: size }, style]}
      testID={testID}
      {...(label && getProgressAccessibilityProps(fraction, label))}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={useColor(trackColor)} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={arcColor}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
