import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
import { selectSortOutPlaylistName } from '../../store/settings/settingsSlice';
import { spacing } from '../../theme';
import { AppText, Button, Card, ListGroup, ListItem, useSnackbar } from '../ui';
import { CompanionSection } from './CompanionSection';
import { describeVoiceStatus } from './describeStatus';

const CONTENT_BY_PROVIDER = {
  appleMusic: {
    description: 'From the Lock Screen, your earbuds or CarPlay.',
    prompt: 'Say to Siri',
    phrase: 'Sort out this song in Tunesift',
    needsNotificationAccess: false,
    tip: {
      icon: 'sparkle',
      title: 'Make it shorter',
      subtitle: 'In Shortcuts, add Tunesift’s Sort Out This Song action and give it any name.',
    },
  },
  deviceFiles: {
    description: 'Sort out the song that’s playing in any music app.',
    prompt: 'Say to Google Assistant',
    phrase: 'Open sort out in Tunesift',
    needsNotificationAccess: true,
    tip: {
      icon: 'home',
      title: 'Or use the shortcut',
      subtitle: 'Press and hold Tunesift’s icon, then tap Sort out this song.',
    },
  },
};

function NotificationAccessCard() {
  const { remoteChannel } = useServices();
  const { showSnackbar } = useSnackbar();
  const openSettings = () =>
    remoteChannel
      .openNotificationAccessSettings()
      .catch(() =>
        showSnackbar({ message: 'Look for Notification access in your phone’s settings.' }),
      );

  return (
    <Card style={styles.accessCard}>
      <AppText color="textSecondary">
        Android only tells apps with notification access what another player is playing. Tunesift
        reads the song and none of your notifications.
      </AppText>
      <Button label="Allow access" onPress={openSettings} testID="notification-access-button" />
    </Card>
  );
}

export function VoiceSection({ companionStatus }) {
  const content = CONTENT_BY_PROVIDER[useSelector(selectCapabilities).provider];
  const playlistName = useSelector(selectSortOutPlaylistName);
  const cost = useSelector(selectIsPro) ? '' : ' It counts towards your daily limit.';
  const status = describeVoiceStatus(companionStatus, content.needsNotificationAccess);

  return (
    <CompanionSection
      illustration="voice"
      title="Voice"
      description={content.description}
      status={status}
      testID="voice-section"
    >
      {status?.tone === 'setup' && <NotificationAccessCard />}
      <Card tone="accent" accessible style={styles.phraseCard}>
        <AppText variant="label" color="onAccentSoft">
          {content.prompt}
        </AppText>
        <AppText variant="block">“{content.phrase}”</AppText>
      </Card>
      <ListGroup footer={`The song goes straight to “${playlistName}”, with no review.${cost}`}>
        <ListItem accessible {...content.tip} />
      </ListGroup>
    </CompanionSection>
  );
}

const styles = StyleSheet.create({
  phraseCard: { gap: spacing.xs },
  accessCard: { gap: spacing.md },
});
