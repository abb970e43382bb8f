import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { FloatingHeader, useTabScreenPadding } from '../components/navigation';
import { Screen, Skeleton } from '../components/ui';
import { radii, spacing } from '../theme';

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

/** Home's outline, while stored data loads without a launch summary. */
export function LaunchScreen() {
  const { paddingTop } = useTabScreenPadding();

  return (
    <Screen edges={[]} testID="launch-screen">
      <View accessible aria-label="Loading your library" style={[styles.content, { paddingTop }]}>
        <GreetingSkeleton />
        <Skeleton height={146} radius={radii.sheet} />
        <SkeletonRow height={36} radius={radii.full} />
        <SkeletonRow height={68} />
        <SkeletonRow height={62} style={styles.section} />
        <SkeletonRow height={100} style={styles.section} />
        <SkeletonRow height={100} />
      </View>
      <FloatingHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.screen, overflow: 'hidden' },
  greeting: { gap: 10 },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  section: { marginTop: spacing.xxxl },
});
