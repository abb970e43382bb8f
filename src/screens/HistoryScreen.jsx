import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryDayHeader } from '../components/history/HistoryDayHeader';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryListItem } from '../components/history/HistoryListItem';
import { HistorySkeleton } from '../components/history/HistorySkeleton';
import { useHistoryRows } from '../components/history/useHistoryRows';
import {
  EmptyState,
  FIXED_SCROLL_POSITION,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { useOverlayState } from '../hooks/useOverlayState';
import { HistoryDecisionSheet } from '../overlays/HistoryDecisionSheet';
import { selectDecisionTotals, selectOpenCount } from '../store/decisions/decisionSelectors';
import { selectCommittedCount } from '../store/stats/statsSelectors';
import { spacing } from '../theme';

const EMPTY_HISTORY_FILTER = { query: '', type: null };

const getRowKey = row => (row.decision ? `song-${row.decision.songId}` : `day-${row.dayNumber}`);
const getRowType = row => (row.decision ? 'decision' : 'day');

function EmptyHistory({ navigation }) {
  const hasOpenDecisions = useFocusedSelector(state => selectOpenCount(state) > 0);
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <ScreenTitle title="History" style={styles.title} />
      <EmptyState
        illustration="history"
        title="Nothing here yet"
        message="Every decision that you commit is listed here, day by day."
        actionLabel={hasOpenDecisions ? 'Review pending decisions' : 'Start sorting'}
        onAction={() =>
          hasOpenDecisions
            ? navigation.navigate('Review')
            : navigation.popTo('Tabs', { screen: 'Home' })
        }
        testID="history-empty"
      />
    </ScrollView>
  );
}

function HistoryList({ committedCount, onDecisionPress }) {
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const { committedCounts } = useFocusedSelector(selectDecisionTotals);
  const rows = useHistoryRows(filter);

  const renderRow = useCallback(
    ({ item }) =>
      item.decision ? (
        <HistoryListItem decision={item.decision} onPress={onDecisionPress} />
      ) : (
        <HistoryDayHeader dayNumber={item.dayNumber} counts={item.counts} />
      ),
    [onDecisionPress],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xxl }}
      ListHeaderComponent={
        <>
          <ScreenTitle
            title="History"
            subtitle={formatCount(committedCount, 'committed decision')}
            style={styles.title}
          />
          <HistoryFilters filter={filter} committedCounts={committedCounts} onChange={setFilter} />
        </>
      }
      ListEmptyComponent={
        rows ? (
          <EmptyState
            illustration="noResults"
            illustrationSize={150}
            title="No matches"
            message="Try another song, artist or album."
            actionLabel="Show everything"
            onAction={() => setFilter(EMPTY_HISTORY_FILTER)}
            testID="history-no-results"
          />
        ) : (
          <HistorySkeleton />
        )
      }
    />
  );
}

export function HistoryScreen({ navigation }) {
  const committedCount = useFocusedSelector(selectCommittedCount);
  const { value: shownDecision, isVisible, openOverlay, closeOverlay } = useOverlayState();

  const openSheet = useCallback(
    decision => {
      Keyboard.dismiss();
      openOverlay(decision);
    },
    [openOverlay],
  );

  return (
    <Screen edges={['top']} testID="history-screen">
      <ScreenHeader onBack={navigation.goBack} />
      {committedCount === 0 ? (
        <EmptyHistory navigation={navigation} />
      ) : (
        <HistoryList committedCount={committedCount} onDecisionPress={openSheet} />
      )}
      <HistoryDecisionSheet decision={shownDecision} isVisible={isVisible} onClose={closeOverlay} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1, paddingBottom: spacing.xxxl },
});
