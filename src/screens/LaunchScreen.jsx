import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { HomeGreeting } from '../components/home/HomeGreeting';
import { MonthGridRow, useMonthColumnCount } from '../components/home/MonthGridRow';
import { MonthTileContent } from '../components/home/MonthTileContent';
import { FloatingHeader, useTabScreenPadding } from '../components/navigation';
import { Screen, Skeleton } from '../components/ui';
import { buildMonthGridRows } from '../domain/library/libraryOverview';
import { selectLaunchSummary } from '../store/library/librarySelectors';
import { radii, spacing } from '../theme';

// More than the tallest phone shows beneath the header.
const VISIBLE_ROW_COUNT = 5;

function SkeletonRow({ height, radius = radii.card, style }) {
  return (
    <View style={[styles.row, style]}>
      {range(3).map(column => (
        <Skeleton key={column} height={height} radius={radius} style={styles.cell} />
      ))}
    </View>
  );
}

function GreetingSkeleton() {
  return (
    <View style={styles.greeting}>
      <Skeleton width={180} height={28} />
      <Skeleton width={150} height={14} />
    </View>
  );
}

/** Home's outline while stored data loads, with the counts of the last run if there was one. */
export function LaunchScreen() {
  const { paddingTop } = useTabScreenPadding();
  const summary = useSelector(selectLaunchSummary);
  const rows = buildMonthGridRows(summary?.months ?? [], useMonthColumnCount());

  return (
    <Screen edges={[]} testID="launch-screen">
      <View accessible aria-label="Loading your library" style={[styles.content, { paddingTop }]}>
        <View style={styles.header}>
          {summary ? <HomeGreeting {...summary} /> : <GreetingSkeleton />}
          <Skeleton height={146} radius={radii.sheet} />
          <SkeletonRow height={36} radius={radii.full} />
          <SkeletonRow height={68} />
          {summary?.playlistCount !== 0 && <SkeletonRow height={62} style={styles.playlists} />}
        </View>
        {rows.slice(0, VISIBLE_ROW_COUNT).map(row => (
          <MonthGridRow key={row.key} row={row} Tile={MonthTileContent} />
        ))}
      </View>
      <FloatingHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  greeting: { gap: 10 },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  playlists: { marginTop: spacing.xxxl },
});
