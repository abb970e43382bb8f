import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fonts, MAX_FONT_SCALE, radii, spacing, typography, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  style,
  frameStyle,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const frameColors = {
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : validBorderColor,
  };

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {label && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, frameColors, frameStyle]}>
        {icon && <Icon name={icon} size={19} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={handleFocus}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.textPrimary }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error || hint) && (
        <AppText variant="caption" color={error ? 'error' : 'textSecondary'}>
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.artwork,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.lead.fontSize,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
