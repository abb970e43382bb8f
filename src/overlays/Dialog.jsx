import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconBadge } from '../components/ui';
import { useHasElapsed } from '../hooks/useHasElapsed';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { radii, spacing, useTheme } from '../theme';
import { useIsFirstInDialogQueue } from './DialogQueue';

const SCRIM_DELAY_MS = 400;

/** Disabled during the fade-in, because a double tap on the opening button ends on the scrim. */
function Scrim({ onPress }) {
  const isEnabled = useHasElapsed(SCRIM_DELAY_MS);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      disabled={!isEnabled}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
      testID="dialog-scrim"
    />
  );
}

/** `actions` are Button props, top to bottom. The first defaults to `primary`, the rest to `text`. */
export function Dialog({
  isVisible,
  onClose,
  icon,
  title,
  message,
  actions = [],
  children,
  testID,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isShown = useIsFirstInDialogQueue(useIsScreenFocused() && isVisible);
  const cardStyle = {
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  return (
    <Modal
      visible={isShown}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Scrim onPress={onClose} />
        <View onAccessibilityEscape={onClose} style={[styles.card, cardStyle]} testID={testID}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {icon && <IconBadge icon={icon} size={48} />}
            <View style={styles.texts}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              {Boolean(message) && (
                <AppText variant="lead" color="textSecondary">
                  {message}
                </AppText>
              )}
            </View>
            {children}
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button key={index} variant={index === 0 ? 'primary' : 'text'} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
  card: { flexShrink: 1, width: '100%', maxWidth: 380, borderWidth: 1, borderRadius: radii.sheet },
  content: { gap: spacing.lg, padding: spacing.screen, paddingBottom: spacing.lg },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
