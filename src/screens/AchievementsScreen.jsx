import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AchievementListItem } from '../components/achievements/AchievementListItem';
import { EmptyState, ListGroup, Screen, ScreenHeader, ScreenTitle } from '../components/ui';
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

export function AchievementsScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const achievements = useFocusedSelector(selectAchievements);

  return (
    <Screen edges={['top']} testID="achievements-screen">
      <ScreenHeader onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
      >
        {achievements ? (
          <AchievementGroups achievements={achievements} />
        ) : (
          <EmptyState
            illustration="pro"
            title="Achievements come with Pro"
            message="Your progress already counts, so every badge that you have earned will be waiting."
            actionLabel="Unlock with Pro"
            onAction={() => navigation.navigate('Paywall', { feature: 'achievements' })}
            testID="achievements-locked"
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.screen },
});
