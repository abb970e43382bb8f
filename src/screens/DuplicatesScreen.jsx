import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { GroupList } from '../components/duplicates/GroupList';
import { ScanPlaceholder } from '../components/duplicates/ScanPlaceholder';
import { ScanStatus } from '../components/duplicates/ScanStatus';
import { useBulkResolution } from '../components/duplicates/useBulkResolution';
import { useDuplicateScan } from '../components/duplicates/useDuplicateScan';
import { useResolutionActions } from '../components/duplicates/useResolutionActions';
import { ProLockedState } from '../components/paywall/ProLockedState';
import {
  PENDING_BAR_CLEARANCE,
  PendingDecisionsBar,
} from '../components/review/PendingDecisionsBar';
import {
  Button,
  Screen,
  ScreenHeader,
  ScreenTitle,
  useScreenBottomPadding,
} from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useStopPreviewOnBlur } from '../hooks/useStopPreviewOnBlur';
import { BulkResolutionDialog } from '../overlays/BulkResolutionDialog';
import {
  selectDuplicateGroupCount,
  selectOpenGroups,
} from '../store/duplicates/duplicateSelectors';
import { selectIsPro } from '../store/entitlement/entitlementSlice';
import { spacing } from '../theme';

function TitledPage({ paddingBottom, children }) {
  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom }]}>
      <ScreenTitle title="Duplicates" style={styles.title} />
      {children}
    </ScrollView>
  );
}

function ScanResults({ hasGroups, paddingBottom }) {
  useDuplicateScan();
  useStopPreviewOnBlur();
  const actions = useResolutionActions();
  const bulkResolution = useBulkResolution(actions.keepBestCopies);
  const openGroups = useFocusedSelector(selectOpenGroups);

  const keptGroupsButton =
    openGroups?.keptGroupCount > 0 ? (
      <Button
        variant="text"
        icon="history"
        label={`Show ${formatCount(openGroups.keptGroupCount, 'group')} you kept`}
        onPress={actions.showKeptGroups}
        testID="show-kept-groups-button"
      />
    ) : null;

  return (
    <>
      {hasGroups && openGroups ? (
        <GroupList
          openGroups={openGroups}
          actions={actions}
          bulkResolution={bulkResolution}
          footer={keptGroupsButton}
          paddingBottom={paddingBottom}
        />
      ) : (
        <TitledPage paddingBottom={paddingBottom}>
          <ScanPlaceholder>{keptGroupsButton}</ScanPlaceholder>
        </TitledPage>
      )}
      {bulkResolution.plan && (
        <BulkResolutionDialog
          isVisible={bulkResolution.status === 'confirming'}
          plan={bulkResolution.plan}
          onConfirm={bulkResolution.confirmPlan}
          onClose={bulkResolution.cancelPlan}
        />
      )}
    </>
  );
}

export function DuplicatesScreen({ navigation }) {
  const isPro = useSelector(selectIsPro);
  const hasGroups = useFocusedSelector(state => selectDuplicateGroupCount(state) > 0);
  const barBottom = useScreenBottomPadding();
  const paddingBottom = barBottom + PENDING_BAR_CLEARANCE;

  return (
    <Screen edges={['top']} testID="duplicates-screen">
      <ScreenHeader onBack={navigation.goBack}>{isPro && hasGroups && <ScanStatus />}</ScreenHeader>
      {isPro ? (
        <ScanResults hasGroups={hasGroups} paddingBottom={paddingBottom} />
      ) : (
        <TitledPage paddingBottom={paddingBottom}>
          <ProLockedState
            feature="duplicates"
            title="Find duplicates with Pro"
            message="See identical copies and other versions side by side, and keep the best one."
            actionTestID="unlock-duplicates-button"
            testID="duplicates-locked"
          />
        </TitledPage>
      )}
      <PendingDecisionsBar bottom={barBottom} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  title: { paddingHorizontal: spacing.screen },
});
