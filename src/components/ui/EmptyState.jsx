import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout, spacing } from '../../theme';
import { Illustration } from '../illustrations/Illustration';
import { AppText } from './AppText';
import { Button } from './Button';
import { FadeInView } from './FadeInView';

const MAX_ILLUSTRATION_SIZE = 250;
const ILLUSTRATION_WINDOW_HEIGHT_RATIO = 0.3;

export function EmptyState({
  illustration,
  illustrationSize,
  title,
  message,
  actionLabel,
  onAction,
  actionTestID,
  children,
  style,
  testID,
}) {
  const { height } = useWindowDimensions();
  const defaultSize = Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_WINDOW_HEIGHT_RATIO);
  useAnnouncement(title);

  return (
    <FadeInView style={[styles.container, style]} testID={testID}>
      {illustration && <Illustration name={illustration} size={illustrationSize ?? defaultSize} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText variant="lead" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      {actionLabel && (
        <Button
          label={actionLabel}
          onPress={onAction}
          testID={actionTestID}
          style={styles.action}
        />
      )}
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.screen,
  },
  texts: { gap: spacing.sm, maxWidth: layout.maxTextWidth },
  action: { minWidth: 180 },
});
