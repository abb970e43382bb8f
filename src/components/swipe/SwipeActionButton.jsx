import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FIXED_BAR_MAX_FONT_SCALE, radii, useIsCompactHeight, useTheme } from '../../theme';
import { AppText, Icon, PressableScale } from '../ui';
import { DIRECTIONS_BY_TYPE } from './swipeGeometry';

const DIAMETERS = { decision: 66, compactDecision: 52, secondary: 46 };

/** Fills the button with its decision's colour as the card is dragged to that side. */
function DragFill({ type, dragRatio, children }) {
  const { colors } = useTheme();
  const direction = DIRECTIONS_BY_TYPE[type];
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, dragRatio.get() * direction) }));
  return (
    <Animated.View
      style={[styles.circle, styles.fill, { backgroundColor: colors[type] }, fadeStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** With a decision `type` and `dragRatio` it is one of the two large buttons. */
export function SwipeActionButton({ label, icon, color, type, dragRatio, ...pressableProps }) {
  const { colors } = useTheme();
  const rowHeight = useIsCompactHeight() ? DIAMETERS.compactDecision : DIAMETERS.decision;
  const diameter = type ? rowHeight : DIAMETERS.secondary;
  const iconProps = { name: icon, size: type ? 28 : 21, strokeWidth: type ? 2 : 1.7 };
  const circleStyle = {
    width: diameter,
    height: diameter,
    marginVertical: (rowHeight - diameter) / 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  };

  return (
    <PressableScale aria-label={label} style={styles.button} {...pressableProps}>
      <View style={[styles.circle, styles.outlined, circleStyle]}>
        <Icon {...iconProps} color={type ?? color} />
        {type && (
          <DragFill type={type} dragRatio={dragRatio}>
            <Icon {...iconProps} color="onAccent" />
          </DragFill>
        )}
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 3 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  outlined: { borderWidth: 1 },
  fill: { position: 'absolute', inset: -1 },
});
