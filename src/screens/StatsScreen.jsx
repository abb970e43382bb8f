import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabScreenPadding } from '../components/navigation';
import { ActivityCard } from '../components/stats/ActivityCard';
import { BreakdownCard } from '../components/stats/BreakdownCard';
import { LockedStatsCard } from '../components/stats/LockedStatsCard';
import { StatsLinks } from '../components/stats/StatsLinks';
import { StorageCard } from '../components/stats/StorageCard';
import { StreakCard } from '../components/stats/StreakCard';
import { SummaryCard } from '../components/stats/SummaryCard';
import { useDetailedStats } from '../components/stats/useDetailedStats';
import { FadeInView, Screen, ScreenTitle } from '../components/ui';
import { getDecadeLabel } from '../domain/filters/decades';
import { UNKNOWN_LABEL } from '../domain/formatting/formatSongFacts';
import { spacing } from '../theme';

export function StatsScreen() {
  const scrollViewRef = useRef(null);
  const padding = useTabScreenPadding();
  const detailedStats = useDetailedStats();
  useScrollToTop(scrollViewRef);

  return (
    <Screen edges={[]} testID="stats-screen">
      <ScrollView ref={scrollViewRef} contentContainerStyle={padding}>
        <FadeInView style={styles.content}>
          <ScreenTitle title="Your progress" />
          <SummaryCard />
          {detailedStats && (
            <ActivityCard
              page={detailedStats.activityPage}
              range={detailedStats.activityRange}
              onRangeChange={detailedStats.setActivityRange}
            />
          )}
          <StreakCard />
          <StatsLinks />
          <StorageCard />
          {detailedStats ? (
            <>
              <BreakdownCard
                title="By genre"
                groups={detailedStats.genres}
                getLabel={genre => genre.name ?? UNKNOWN_LABEL}
                emptyMessage="Commit a few songs to see which genres stay and which go."
                testID="stats-genres"
              />
              <BreakdownCard
                title="By decade"
                groups={detailedStats.decades}
                getLabel={decade => getDecadeLabel(decade.key)}
                emptyMessage="Commit a few songs to see which decades have lasted."
                testID="stats-decades"
              />
            </>
          ) : (
            <LockedStatsCard />
          )}
        </FadeInView>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
