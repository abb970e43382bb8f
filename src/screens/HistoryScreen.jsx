import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryDayHeader } from '../components/history/HistoryDayHeader';
import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryListItem } from '../components/history/HistoryListItem';
import { HistoryPlaceholder } from '../components/history/HistoryPlaceholder';
import { useHistoryRows } from '../components/history/useHistoryRows';
import { EmptyState, Screen, ScreenHeader, ScreenTitle } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { HistoryDecisionSheet } from '../overlays/HistoryDecisionSheet';
import { selectDecisionTotals, selectOpenCount } from '../store/decisions/decisionSelectors';
import { selectCommittedCount } from '../store/stats/statsSelectors';
import { spacing } from '../theme';

const EMPTY_FILTER = { query: '', type: null };

// A new search must start at the top rather than follow the rows that were visible.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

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
  const [filter, setFilter] = useState(EMPTY_FILTER);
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
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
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
            onAction={() => setFilter(EMPTY_FILTER)}
            testID="history-no-results"
          />
        ) : (
          <HistoryPlaceholder />
        )
      }
    />
  );
}

export function HistoryScreen({ navigation }) {
  const committedCount = useFocusedSelector(selectCommittedCount);
  // The decision outlives `isVisible`, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ decision: null, isVisible: false });

  const openSheet = useCallback(decision => {
    Keyboard.dismiss();
    setSheet({ decision, isVisible: true });
  }, []);

  return (
    <Screen edges={['top']} testID="history-screen">
      <ScreenHeader onBack={navigation.goBack} />
      {committedCount === 0 ? (
        <EmptyHistory navigation={navigation} />
      ) : (
        <HistoryList committedCount={committedCount} onDecisionPress={openSheet} />
      )}
      <HistoryDecisionSheet
        {...sheet}
        onClose={() => setSheet(current => ({ ...current, isVisible: false }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1, paddingBottom: spacing.xxxl },
});
