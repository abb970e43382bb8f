import { StyleSheet, Text } from 'react-native';
import { typography, useColor } from '../../theme';

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const textStyle = { color: useColor(color), textAlign: align };
  return (
    <Text
      style={[styles.text, typography[variant], textStyle, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
