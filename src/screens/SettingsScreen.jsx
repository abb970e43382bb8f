import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import packageManifest from '../../package.json';
import { useTabScreenPadding } from '../components/navigation';
import { ReminderSettings } from '../components/reminders/ReminderSettings';
import { ProCard } from '../components/settings/ProCard';
import { SortingSettings } from '../components/settings/SortingSettings';
import { SubscriptionSettings } from '../components/settings/SubscriptionSettings';
import { ThemePicker } from '../components/settings/ThemePicker';
import { ListGroup, ListItem, Screen, ScreenTitle } from '../components/ui';
import { getCompanionsTitle } from '../domain/providers';
import { ClearDataDialog } from '../overlays/ClearDataDialog';
import { ForgottenMonthsSheet } from '../overlays/ForgottenMonthsSheet';
import { PlaylistNameDialog } from '../overlays/PlaylistNameDialog';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';

const DOCUMENT_ROWS = [
  { routeName: 'Privacy', icon: 'shield', testID: 'privacy-row' },
  { routeName: 'Terms', icon: 'document', testID: 'terms-row' },
  { routeName: 'Licences', icon: 'list', testID: 'licences-row' },
];

export function SettingsScreen({ navigation }) {
  const capabilities = useSelector(selectCapabilities);
  const padding = useTabScreenPadding();
  const [overlayName, setOverlayName] = useState(null);
  const closeOverlay = () => setOverlayName(null);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen edges={[]} testID="settings">
      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, padding]}>
        <ScreenTitle title="Settings" />
        <ProCard />
        <SortingSettings
          onEditPlaylistName={() => setOverlayName('playlistName')}
          onEditForgottenMonths={() => setOverlayName('forgottenMonths')}
        />
        <ThemePicker />
        <ListGroup title="While you listen">
          <ListItem
            icon="microphone"
            title={getCompanionsTitle(capabilities)}
            subtitle="Sort out the song that’s playing"
            onPress={() => navigation.navigate('Companions')}
            testID="companions-row"
          />
        </ListGroup>
        <ReminderSettings />
        <SubscriptionSettings />
        <ListGroup title="About">
          {DOCUMENT_ROWS.map(({ routeName, ...itemProps }) => (
            <ListItem
              key={routeName}
              title={routeName}
              onPress={() => navigation.navigate(routeName)}
              {...itemProps}
            />
          ))}
          <ListItem accessible icon="info" title="Version" value={packageManifest.version} />
        </ListGroup>
        <ListGroup footer="Starts Tunesift afresh. Your music library is never touched.">
          <ListItem
            isDestructive
            icon="storage"
            title="Clear local data"
            onPress={() => setOverlayName('clearData')}
            testID="clear-data-row"
          />
        </ListGroup>
      </ScrollView>
      <PlaylistNameDialog isVisible={overlayName === 'playlistName'} onClose={closeOverlay} />
      <ForgottenMonthsSheet isVisible={overlayName === 'forgottenMonths'} onClose={closeOverlay} />
      <ClearDataDialog isVisible={overlayName === 'clearData'} onClose={closeOverlay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.screen },
});
