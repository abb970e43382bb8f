import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { DECISION_LABELS } from '../../domain/formatting/songLabels';
import { radii, spacing, useTheme } from '../../theme';
import { DECISION_STYLES } from '../song/decisionStyles';
import { AppText, Icon } from '../ui';
import { DIRECTIONS_BY_TYPE, getDragRatio } from './swipeGeometry';

/** The border and label of one decision `type`, fading in as the card moves to its side. */
export function DecisionOverlay({ type, translateX }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const direction = DIRECTIONS_BY_TYPE[type];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(getDragRatio(translateX.get(), width) * direction, 0, 1),
  }));

  return (
    <Animated.View aria-hidden style={[styles.overlay, { borderColor: colors[type] }, fadeStyle]}>
      <View style={[styles.label, styles[type], { backgroundColor: colors[type] }]}>
        <Icon name={DECISION_STYLES[type].icon} size={20} color="onAccent" strokeWidth={2.2} />
        <AppText variant="block" color="onAccent">
          {DECISION_LABELS[type]}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    padding: spacing.xxl,
    borderWidth: 2.5,
    borderRadius: radii.swipeCard,
    pointerEvents: 'none',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
  },
  // Each label sits at the edge that stays on screen.
  sortOut: { alignSelf: 'flex-end' },
  keep: { alignSelf: 'flex-start' },
});
