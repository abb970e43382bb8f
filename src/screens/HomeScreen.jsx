import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyLibrary } from '../components/home/EmptyLibrary';
import { HomeHeader } from '../components/home/HomeHeader';
import { MonthGridRow, useMonthColumnCount } from '../components/home/MonthGridRow';
import { useFloatingBarOffsets, useTabScreenPadding } from '../components/navigation';
import {
  PENDING_BAR_CLEARANCE,
  PendingDecisionsBar,
} from '../components/review/PendingDecisionsBar';
import { FIXED_SCROLL_POSITION, Screen } from '../components/ui';
import { buildMonthGridRows } from '../domain/library/libraryOverview';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { selectHomeContent } from '../store/home/homeSelectors';
import { synchronizeLibrary } from '../store/library/synchronizeLibrary';
import { spacing, useTheme } from '../theme';

// Covers load through a native call, so rows mount well before they scroll into view.
const DRAW_DISTANCE = 900;

export function HomeScreen() {
  const { colors } = useTheme();
  const { headerBottom, tabBarTop } = useFloatingBarOffsets();
  const { paddingTop, paddingBottom } = useTabScreenPadding();
  const dispatch = useDispatch();
  const refresh = useAsyncAction(() => dispatch(synchronizeLibrary()));
  const content = useFocusedSelector(selectHomeContent);
  const columnCount = useMonthColumnCount();
  const rows = useMemo(
    () => buildMonthGridRows(content.months, columnCount),
    [columnCount, content.months],
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const contentPadding = { paddingTop, paddingBottom: paddingBottom + PENDING_BAR_CLEARANCE };

  return (
    <Screen edges={[]} testID="home-screen">
      {content.songCount === 0 ? (
        <ScrollView contentContainerStyle={[styles.emptyContent, contentPadding]}>
          <EmptyLibrary isRefreshing={refresh.isRunning} onRefresh={refresh.runAction} />
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.kind}
          renderItem={({ item }) => <MonthGridRow row={item} />}
          ListHeaderComponent={<HomeHeader content={content} />}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={contentPadding}
          refreshControl={
            <RefreshControl
              refreshing={refresh.isRunning}
              onRefresh={refresh.runAction}
              progressViewOffset={headerBottom}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.surface}
            />
          }
        />
      )}
      <PendingDecisionsBar bottom={tabBarTop + spacing.sm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
