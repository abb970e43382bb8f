import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';

export function Snackbar({ message, actionLabel, onAction }) {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  };

  return (
    <FadeInView style={[styles.snackbar, surfaceStyle]} testID="snackbar">
      <AppText variant="bodyStrong" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button
          variant="text"
          color="accentOnInverse"
          label={actionLabel}
          onPress={onAction}
          testID="snackbar-action"
        />
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radii.swipeCard,
  },
  message: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 13 },
});
