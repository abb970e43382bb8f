import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, layout, pressScales, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { fill: 'accentStrong', content: 'onAccent' },
  secondary: { outline: 'outline', content: 'textPrimary' },
  text: { content: 'accentStrong' },
  destructive: { fill: 'error', content: 'onAccent' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  color,
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const { fill, outline, content } = VARIANTS[variant];
  const contentColor = color ?? content;
  const isSmall = size === 'small';
  const regularTextVariant = variant === 'text' ? 'row' : 'button';

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      disabledOpacity={isLoading ? 1 : DISABLED_OPACITY}
      pressedScale={isSmall ? pressScales.control : pressScales.surface}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View
        style={[
          styles.capsule,
          isSmall && styles.smallCapsule,
          variant === 'text' && styles.textCapsule,
          fill && { backgroundColor: colors[fill] },
          outline && [styles.outlined, { borderColor: colors[outline] }],
        ]}
      >
        {isLoading && <Spinner size={18} color={contentColor} aria-hidden />}
        {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 20} color={contentColor} />}
        <AppText
          variant={isSmall ? 'bodyStrong' : regularTextVariant}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    justifyContent: 'center',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  smallCapsule: { minHeight: 36, gap: 6, paddingHorizontal: 14, paddingVertical: spacing.xs },
  textCapsule: { minHeight: layout.minTouchTarget, paddingHorizontal: spacing.sm },
  outlined: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
