import { StyleSheet, View } from 'react-native';
import {
  formatAchievementGoal,
  formatAchievementProgress,
} from '../../domain/formatting/achievementLabels';
import { formatDate } from '../../domain/formatting/formatDates';
import { spacing } from '../../theme';
import { AppText, Icon, ProgressBar } from '../ui';
import { AchievementBadge } from './AchievementBadge';

export function AchievementListItem({ achievement }) {
  const { key, title, progress, target, unlockedAt } = achievement;
  const isLocked = unlockedAt === null;

  return (
    <View accessible style={styles.row} testID={`achievement-${key}`}>
      <AchievementBadge achievement={achievement} size={64} isLocked={isLocked} />
      <View style={styles.texts}>
        <AppText variant="block">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatAchievementGoal(achievement)}
        </AppText>
        {isLocked ? (
          <View style={[styles.status, styles.progress]}>
            <ProgressBar progress={progress / target} height={6} style={styles.progressBar} />
            <AppText variant="caption" color="textSecondary" isTabular>
              {formatAchievementProgress(achievement)}
            </AppText>
          </View>
        ) : (
          <View style={styles.status}>
            <Icon name="check" size={14} color="keep" strokeWidth={2.4} />
            <AppText variant="caption" color="keep" style={styles.texts}>
              {`Unlocked ${formatDate(unlockedAt)}`}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  progress: { flexWrap: 'wrap', gap: spacing.sm },
  progressBar: { flexGrow: 1, minWidth: 48 },
});
