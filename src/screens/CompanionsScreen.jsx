import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { EarbudSection } from '../components/companions/EarbudSection';
import { MacSection } from '../components/companions/MacSection';
import { useCompanionStatus } from '../components/companions/useCompanionStatus';
import { VoiceSection } from '../components/companions/VoiceSection';
import { WatchSection } from '../components/companions/WatchSection';
import { Banner, Screen, ScreenHeader, ScreenTitle, useSnackbar } from '../components/ui';
import { Dialog } from '../overlays/Dialog';
import { selectCapabilities } from '../store/app/appSelectors';
import { unpairMac } from '../store/remote/companionThunks';
import { spacing } from '../theme';

function UnpairDialog({ device, isVisible, onClose }) {
  const dispatch = useDispatch();
  const { showSnackbar } = useSnackbar();

  async function confirmUnpairing() {
    onClose();
    const isUnpaired = await dispatch(unpairMac(device.id));
    showSnackbar({
      message: isUnpaired ? `Unpaired ${device.name}` : 'Couldn’t unpair. Try again.',
    });
  }

  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="laptop"
      title={`Unpair “${device.name}”?`}
      message="It won’t be able to reach this iPhone. To pair it again, choose Unpair iPhone on the Mac and scan the new code."
      actions={[
        {
          label: 'Unpair',
          variant: 'destructive',
          onPress: confirmUnpairing,
          testID: 'confirm-unpair-button',
        },
        { label: 'Cancel', onPress: onClose },
      ]}
      testID="unpair-dialog"
    />
  );
}

export function CompanionsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { hasCompanions } = useSelector(selectCapabilities);
  const { companionStatus, hasFailed } = useCompanionStatus();
  const [unpairing, setUnpairing] = useState(null);

  return (
    <Screen edges={['top']} testID="companions-screen">
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxxl }]}
      >
        <ScreenTitle
          title={hasCompanions ? 'Voice, watch and Mac' : 'Voice and earbuds'}
          subtitle="Sort while you listen, without picking up your phone."
          style={styles.title}
        />
        {hasFailed && (
          <Banner
            tone="warning"
            message="Couldn’t check what’s set up. Tunesift will keep trying."
            testID="companion-status-error"
          />
        )}
        <VoiceSection companionStatus={companionStatus} />
        {hasCompanions && (
          <>
            <WatchSection companionStatus={companionStatus} />
            <MacSection
              companionStatus={companionStatus}
              onUnpair={device => setUnpairing({ device, isVisible: true })}
            />
          </>
        )}
        <EarbudSection />
      </ScrollView>
      {unpairing && (
        <UnpairDialog
          {...unpairing}
          onClose={() => setUnpairing({ ...unpairing, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl, paddingHorizontal: spacing.screen },
  title: { marginBottom: -spacing.md },
});
