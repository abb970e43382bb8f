import { StyleSheet, View } from 'react-native';
import { pressScales, radii, spacing, useTheme } from '../../theme';
import { PressableScale } from './PressableScale';

export function Card({ tone = 'surface', onPress, style, ...containerProps }) {
  const { colors } = useTheme();
  const toneStyle =
    tone === 'accent'
      ? { backgroundColor: colors.accentSoft }
      : { backgroundColor: colors.surface, borderColor: colors.border };
  const cardStyle = [styles.card, toneStyle, style];

  if (!onPress) {
    return <View style={cardStyle} {...containerProps} />;
  }
  return (
    <PressableScale
      onPress={onPress}
      pressedScale={pressScales.surface}
      style={cardStyle}
      {...containerProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
