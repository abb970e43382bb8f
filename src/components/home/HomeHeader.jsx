import { StyleSheet, View } from 'react-native';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectFreedBytes } from '../../store/decisions/decisionSelectors';
import { selectSongCount, selectUnreviewedCount } from '../../store/library/librarySelectors';
import { spacing } from '../../theme';
import { FilterShortcuts } from './FilterShortcuts';
import { HomeBanner } from './HomeBanner';
import { HomeGreeting } from './HomeGreeting';
import { PlaylistCarousel } from './PlaylistCarousel';
import { ResumeSessionCard } from './ResumeSessionCard';
import { SmartFilterTiles } from './SmartFilterTiles';

/** Everything above the month grid. */
export function HomeHeader() {
  const songCount = useFocusedSelector(selectSongCount);
  const unreviewedCount = useFocusedSelector(selectUnreviewedCount);
  const freedBytes = useFocusedSelector(selectFreedBytes);

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <HomeGreeting
          songCount={songCount}
          unreviewedCount={unreviewedCount}
          freedBytes={freedBytes}
        />
        <HomeBanner />
        <ResumeSessionCard />
      </View>
      <FilterShortcuts />
      <SmartFilterTiles />
      <PlaylistCarousel />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingBottom: spacing.xs },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: 2 },
});
