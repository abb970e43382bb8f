import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { FloatingHeader, useTabScreenPadding } from '../components/navigation';
import { Screen, Skeleton } from '../components/ui';
import { radii, spacing } from '../theme';

function SkeletonRow({ height, radius }) {
  return (
    <View style={styles.row}>
      {range(3).map(column => (
        <Skeleton key={column} height={height} radius={radius} style={styles.cell} />
      ))}
    </View>
  );
}

/** Home's outline, shown while stored data loads. */
export function LaunchScreen() {
  const { paddingTop } = useTabScreenPadding();
  return (
    <Screen edges={[]} testID="launch-screen">
      <View accessible aria-label="Loading your library" style={[styles.content, { paddingTop }]}>
        <View style={styles.greeting}>
          <Skeleton width={180} height={28} />
          <Skeleton width={150} height={14} />
        </View>
        <Skeleton height={140} radius={radii.sheet} />
        <SkeletonRow height={36} radius={radii.full} />
        <SkeletonRow height={70} radius={radii.card} />
        <Skeleton width={64} height={24} />
        <SkeletonRow height={102} radius={radii.card} />
        <SkeletonRow height={102} radius={radii.card} />
      </View>
      <FloatingHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, overflow: 'hidden', paddingHorizontal: spacing.screen },
  greeting: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  cell: { flex: 1 },
});
