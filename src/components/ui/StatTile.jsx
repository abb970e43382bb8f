import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** `value` is a number or formatted text. The `plain` variant has no card around it. */
export function StatTile({ value, label, color, variant = 'card', style, ...containerProps }) {
  const Container = variant === 'card' ? Card : View;
  const valueText = typeof value === 'number' ? formatInteger(value) : value;

  return (
    <Container
      accessible
      aria-label={`${label}: ${valueText}`}
      style={[variant === 'card' && styles.card, style]}
      {...containerProps}
    >
      <AppText variant="section" color={color} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {valueText}
      </AppText>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: 0 },
});
