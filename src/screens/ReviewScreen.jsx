import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CommitBar } from '../components/review/CommitBar';
import { DecisionListItem } from '../components/review/DecisionListItem';
import { NothingToReview } from '../components/review/NothingToReview';
import { ReviewSectionHeader } from '../components/review/ReviewSectionHeader';
import { ReviewSummary } from '../components/review/ReviewSummary';
import { useReviewActions } from '../components/review/useReviewActions';
import { useReviewSections } from '../components/review/useReviewSections';
import { FIXED_SCROLL_POSITION, Screen, ScreenHeader, Spinner } from '../components/ui';
import { useOverlayState } from '../hooks/useOverlayState';
import { useStopPreviewOnBlur } from '../hooks/useStopPreviewOnBlur';
import { ChangeDecisionSheet } from '../overlays/ChangeDecisionSheet';
import { CommitDialog } from '../overlays/CommitDialog';
import { spacing } from '../theme';

const isSection = row => 'decisions' in row;

export function ReviewScreen({ navigation, route }) {
  const { sections, rows, warnings, warningFilter, isChecking } = useReviewSections();
  const actions = useReviewActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const sheet = useOverlayState();
  const sortOutCount = sections?.sortOut.decisions.length ?? 0;
  useStopPreviewOnBlur();

  function renderRow({ item }) {
    return isSection(item) ? (
      <ReviewSectionHeader
        section={item}
        warningFilter={warningFilter}
        onRetry={actions.retryFailed}
      />
    ) : (
      <DecisionListItem
        decision={item}
        warning={item.type === 'sortOut' ? warnings?.warningsBySongId.get(item.songId) : undefined}
        onChange={sheet.openOverlay}
        onUndo={actions.undoDecision}
      />
    );
  }

  return (
    <Screen testID="review-screen">
      <ScreenHeader onBack={navigation.goBack} />
      <FlashList
        data={rows}
        keyExtractor={row => (isSection(row) ? `section/${row.name}` : row.songId)}
        getItemType={row => (isSection(row) ? 'section' : 'decision')}
        renderItem={renderRow}
        ListHeaderComponent={
          <ReviewSummary sections={sections} finishedSource={route.params?.finishedSource} />
        }
        ListEmptyComponent={
          rows ? (
            <NothingToReview isAfterLastCard={Boolean(route.params?.finishedSource)} />
          ) : (
            <Spinner style={styles.spinner} />
          )
        }
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={styles.content}
      />
      {rows && <CommitBar sortOutCount={sortOutCount} onCommit={() => setIsConfirming(true)} />}
      <ChangeDecisionSheet
        decision={sheet.value}
        isVisible={sheet.isVisible}
        onClose={sheet.closeOverlay}
        onSelect={type => {
          sheet.closeOverlay();
          actions.changeDecision(sheet.value, type);
        }}
      />
      <CommitDialog
        isVisible={isConfirming}
        sortOutCount={sortOutCount}
        warnings={warnings}
        isChecking={isChecking}
        onClose={() => setIsConfirming(false)}
        onShowWarnings={() => {
          setIsConfirming(false);
          if (!warningFilter.isSelected) {
            warningFilter.onPress();
          }
        }}
        onConfirm={() => {
          setIsConfirming(false);
          actions.commitAll();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  spinner: { alignSelf: 'center', marginTop: spacing.xxxl },
});
