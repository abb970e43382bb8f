import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, MAX_FONT_SCALES_BY_VARIANT, typography, useColor } from '../../theme';

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const textStyle = { color: useColor(color), textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, typography[variant], textStyle, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
