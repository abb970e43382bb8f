import { useNavigation } from '@react-navigation/native';
import { maxBy } from 'lodash-es';
import { ACHIEVEMENTS } from '../../domain/achievements/achievementTable';
import { formatUnlockedCount } from '../../domain/formatting/achievementLabels';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenFeature } from '../../hooks/useOpenFeature';
import { selectAchievements } from '../../store/achievements/achievementSelectors';
import { selectCommittedCount } from '../../store/stats/statsSelectors';
import { AchievementBadge } from '../achievements/AchievementBadge';
import { Icon, ListGroup, ListItem } from '../ui';

function LatestBadge({ achievements }) {
  const latestAchievement = maxBy(achievements, 'unlockedAt');
  return latestAchievement ? <AchievementBadge achievement={latestAchievement} size={36} /> : null;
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
            <LatestBadge achievements={achievements} />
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
