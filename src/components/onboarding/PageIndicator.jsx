import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { radii, spacing, useAnimatedTarget, useColor } from '../../theme';

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;

function Dot({ isCurrent }) {
  const width = useAnimatedTarget(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  const backgroundColor = useColor(isCurrent ? 'accent' : 'outline');
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

export function PageIndicator({ pageIndex, pageCount }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.row}
    >
      {range(pageCount).map(index => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingVertical: spacing.lg },
  dot: { height: DOT_SIZE, borderRadius: radii.full },
});
