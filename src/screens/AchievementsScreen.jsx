import { StyleSheet } from 'react-native';
import { AchievementListItem } from '../components/achievements/AchievementListItem';
import { ScrollPage } from '../components/layout/ScrollPage';
import { ProLockedState } from '../components/paywall/ProLockedState';
import { ListGroup, ScreenTitle } from '../components/ui';
import { formatUnlockedCount, METRIC_TITLES } from '../domain/formatting/achievementLabels';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import { selectAchievements } from '../store/achievements/achievementSelectors';
import { spacing } from '../theme';

function AchievementGroups({ achievements }) {
  return (
    <>
      <ScreenTitle
        title="Achievements"
        subtitle={`${formatUnlockedCount(achievements)}. Decisions count once committed.`}
      />
      {Object.entries(METRIC_TITLES).map(([metric, title]) => (
        <ListGroup key={metric} title={title}>
          {achievements
            .filter(achievement => achievement.metric === metric)
            .map(achievement => (
              <AchievementListItem key={achievement.key} achievement={achievement} />
            ))}
        </ListGroup>
      ))}
    </>
  );
}

export function AchievementsScreen() {
  const achievements = useFocusedSelector(selectAchievements);

  return (
    <ScrollPage contentStyle={styles.content} testID="achievements-screen">
      {achievements ? (
        <AchievementGroups achievements={achievements} />
      ) : (
        <ProLockedState
          feature="achievements"
          title="Achievements come with Pro"
          message="Your progress already counts, so every badge that you have earned will be waiting."
          testID="achievements-locked"
        />
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl },
});
