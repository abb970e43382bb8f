import { StyleSheet, View } from 'react-native';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectFreedBytes } from '../../store/decisions/decisionSelectors';
import { spacing } from '../../theme';
import { FilterShortcuts } from './FilterShortcuts';
import { HomeBanner } from './HomeBanner';
import { HomeGreeting } from './HomeGreeting';
import { PlaylistCarousel } from './PlaylistCarousel';
import { ResumeSessionCard } from './ResumeSessionCard';
import { SmartFilterTiles } from './SmartFilterTiles';

/** Everything above the month grid. `content` is the result of `selectHomeContent`. */
export function HomeHeader({ content }) {
  const freedBytes = useFocusedSelector(selectFreedBytes);

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <HomeGreeting
          songCount={content.songCount}
          unreviewedCount={content.unreviewedCount}
          freedBytes={freedBytes}
        />
        <HomeBanner />
        <ResumeSessionCard content={content} />
      </View>
      <FilterShortcuts hasPlayData={content.hasPlayData} />
      <SmartFilterTiles content={content} />
      <PlaylistCarousel playlists={content.playlists} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingBottom: spacing.xs },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: 2 },
});
