import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { ACHIEVEMENTS } from '../../domain/achievements/achievementTable';
import { formatUnlockedCount } from '../../domain/formatting/achievementLabels';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenFeature } from '../../hooks/useOpenFeature';
import { selectAchievements } from '../../store/achievements/achievementSelectors';
import { selectCommittedCount } from '../../store/stats/statsSelectors';
import { AchievementBadge } from '../achievements/AchievementBadge';
import { Icon, ListGroup, ListItem } from '../ui';

const SHOWN_BADGE_COUNT = 2;

function LatestBadges({ achievements }) {
  const unlocked = achievements.filter(achievement => achievement.unlockedAt !== null);
  return (
    <View style={styles.badges}>
      {orderBy(unlocked, 'unlockedAt', 'desc')
        .slice(0, SHOWN_BADGE_COUNT)
        .map(achievement => (
          <AchievementBadge key={achievement.key} achievement={achievement} size={32} />
        ))}
    </View>
  );
}

export function StatsLinks() {
  const navigation = useNavigation();
  const openFeature = useOpenFeature();
  const committedCount = useFocusedSelector(selectCommittedCount);
  const achievements = useFocusedSelector(selectAchievements);

  return (
    <ListGroup>
      <ListItem
        icon="history"
        title="History"
        subtitle={
          committedCount > 0 ? formatCount(committedCount, 'decision') : 'Nothing committed yet'
        }
        onPress={() => navigation.navigate('History')}
        testID="open-history"
      />
      <ListItem
        icon="trophy"
        title="Achievements"
        subtitle={
          achievements
            ? formatUnlockedCount(achievements)
            : `${ACHIEVEMENTS.length} badges with Pro`
        }
        trailing={
          achievements ? (
            <LatestBadges achievements={achievements} />
          ) : (
            <Icon name="lock" size={18} color="textSecondary" />
          )
        }
        hasChevron={achievements !== null}
        onPress={() => openFeature('achievements', { name: 'Achievements' })}
        testID="open-achievements"
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', gap: 2 },
});
