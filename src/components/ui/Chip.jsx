import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { layout, radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** With `onRemove`, the whole chip is one button that removes it. With no handler, it is static. */
export function Chip({
  label,
  count,
  icon,
  iconColor,
  isSelected,
  onPress,
  onRemove,
  maxFontSizeMultiplier,
  style,
  ...containerProps
}) {
  const { colors } = useTheme();
  const isHighlighted = isSelected ?? Boolean(onRemove);
  const contentColor = isHighlighted ? 'onAccentSoft' : 'textPrimary';
  const capsuleColors = isHighlighted
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { borderColor: colors.outline };

  const capsule = (
    <View style={[styles.capsule, capsuleColors]}>
      {icon && <Icon name={icon} size={16} color={iconColor ?? contentColor} />}
      <AppText
        variant="bodyStrong"
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" color={isHighlighted ? contentColor : 'textSecondary'} isTabular>
          {formatInteger(count)}
        </AppText>
      )}
      {onRemove && <Icon name="close" size={14} color={contentColor} strokeWidth={2} />}
    </View>
  );

  if (!onPress && !onRemove) {
    return (
      <View accessible style={[styles.target, style]} {...containerProps}>
        {capsule}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={onRemove && `Remove ${label}`}
      aria-selected={isSelected}
      onPress={onRemove ?? onPress}
      style={[styles.target, style]}
      {...containerProps}
    >
      {capsule}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: layout.minTouchTarget,
    minWidth: layout.minTouchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
