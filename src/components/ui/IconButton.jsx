import { StyleSheet, View } from 'react-native';
import { centeredTouchTarget, radii, useColor, useTheme } from '../../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** `size` is the visible circle's diameter; the touch target never shrinks below the minimum. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 36,
  iconSize = variant === 'plain' ? 22 : Math.round(size / 2),
  color,
  backgroundColor = 'transparent',
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const circleStyle = { width: size, height: size, backgroundColor: useColor(backgroundColor) };

  return (
    <PressableScale aria-label={label} style={[centeredTouchTarget, style]} {...pressableProps}>
      <View
        style={[
          styles.circle,
          circleStyle,
          variant === 'outlined' && [styles.outlined, { borderColor: colors.outline }],
        ]}
      >
        <Icon name={icon} size={iconSize} color={color} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  outlined: { borderWidth: 1 },
});
