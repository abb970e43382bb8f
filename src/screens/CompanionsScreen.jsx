import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EarbudSection } from '../components/companions/EarbudSection';
import { MacSection } from '../components/companions/MacSection';
import { useCompanionStatus } from '../components/companions/useCompanionStatus';
import { VoiceSection } from '../components/companions/VoiceSection';
import { WatchSection } from '../components/companions/WatchSection';
import { ScrollPage } from '../components/layout/ScrollPage';
import { Banner, ScreenTitle } from '../components/ui';
import { getCompanionsTitle } from '../domain/providers';
import { useOverlayState } from '../hooks/useOverlayState';
import { UnpairDialog } from '../overlays/UnpairDialog';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';

export function CompanionsScreen() {
  const capabilities = useSelector(selectCapabilities);
  const { companionStatus, hasFailed } = useCompanionStatus();
  const unpairing = useOverlayState();

  return (
    <>
      <ScrollPage contentStyle={styles.content} testID="companions-screen">
        <ScreenTitle
          title={getCompanionsTitle(capabilities)}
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
        {capabilities.hasCompanions && (
          <>
            <WatchSection companionStatus={companionStatus} />
            <MacSection companionStatus={companionStatus} onUnpair={unpairing.openOverlay} />
          </>
        )}
        <EarbudSection />
      </ScrollPage>
      {unpairing.value && (
        <UnpairDialog
          device={unpairing.value}
          isVisible={unpairing.isVisible}
          onClose={unpairing.closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl },
  title: { marginBottom: -spacing.md },
});
