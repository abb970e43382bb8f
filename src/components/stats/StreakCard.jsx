import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectCalendarDays } from '../../store/stats/statsSelectors';
import { selectActionsUsedToday, selectStreak } from '../../store/usage/usageSelectors';
import { spacing } from '../../theme';
import { AppText, Card, Divider, IconBadge, StatTile } from '../ui';
import { StreakCalendar } from './StreakCalendar';

function getStreakMessage(streak, isActiveToday) {
  if (isActiveToday) {
    return 'Today counts. See you tomorrow.';
  }
  return streak.current > 0
    ? 'Sort one song today to carry it on.'
    : 'Sort one song to start a streak.';
}

export function StreakCard() {
  const streak = useSelector(selectStreak);
  const isActiveToday = useSelector(state => selectActionsUsedToday(state) > 0);
  const calendarDays = useSelector(selectCalendarDays);
  const flameColors = isActiveToday && { color: 'onAccent', backgroundColor: 'accentStrong' };

  return (
    <Card style={styles.card} testID="stats-streak">
      <View style={styles.row}>
        <IconBadge icon="flame" size={46} {...flameColors} />
        <StatTile
          variant="plain"
          value={formatCount(streak.current, 'day')}
          label="Streak"
          style={styles.tile}
        />
        <StatTile
          variant="plain"
          value={formatCount(streak.longest, 'day')}
          label="Longest"
          style={styles.tile}
        />
      </View>
      <AppText color="textSecondary">{getStreakMessage(streak, isActiveToday)}</AppText>
      {calendarDays && (
        <>
          <Divider />
          <StreakCalendar activeDays={calendarDays} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  tile: { flexGrow: 1 },
});
