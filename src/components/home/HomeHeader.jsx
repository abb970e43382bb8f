import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { FadeInView } from '../ui';
import { FilterShortcuts } from './FilterShortcuts';
import { HomeBanner } from './HomeBanner';
import { HomeGreeting } from './HomeGreeting';
import { PlaylistCarousel } from './PlaylistCarousel';
import { ResumeSessionCard } from './ResumeSessionCard';
import { SmartFilterTiles } from './SmartFilterTiles';

/** Everything above the month grid. */
export function HomeHeader() {
  return (
    <FadeInView style={styles.container}>
      <View style={styles.summary}>
        <HomeGreeting />
        <HomeBanner />
        <ResumeSessionCard />
      </View>
      <FilterShortcuts />
      <SmartFilterTiles />
      <PlaylistCarousel />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingBottom: spacing.xs },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: 2 },
});
