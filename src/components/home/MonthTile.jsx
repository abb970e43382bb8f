import { StyleSheet, View } from 'react-native';
import { formatCount, formatUnreviewedCount } from '../../domain/formatting/formatNumbers';
import { getMonthTitle, getShortMonthTitle } from '../../domain/formatting/getSourceTitle';
import { spacing, useTheme } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { AppText, Card, ProgressBar } from '../ui';
import { useSourcePressHandlers } from './useSourcePressHandlers';

const COVER_SIZE = 42;

/** Overlapping covers that spread across the tile, whatever its width. */
function CoverStack({ songs }) {
  const { colors } = useTheme();
  return (
    <View style={styles.covers}>
      {songs.map((song, index) => (
        <View key={index} style={index < songs.length - 1 && styles.overlappedSlot}>
          <View style={[styles.coverRim, { backgroundColor: colors.surface }]}>
            <SongArtwork song={song} size={COVER_SIZE} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** `month` is an item of `summarizeMonths`. */
export function MonthTile({ month }) {
  const pressHandlers = useSourcePressHandlers({ type: 'month', key: month.key });
  const isDone = month.unreviewedCount === 0;
  const statusLabel = isDone ? 'done' : `${formatCount(month.unreviewedCount, 'song')} left`;

  return (
    <Card
      {...pressHandlers}
      aria-label={`${getMonthTitle(month)}, ${statusLabel}`}
      style={styles.tile}
      testID="month-tile"
    >
      <CoverStack songs={month.coverSongs} />
      <View style={styles.labels}>
        <AppText variant="block">{getShortMonthTitle(month)}</AppText>
        <AppText variant="caption" color={isDone ? 'keep' : 'textSecondary'}>
          {formatUnreviewedCount(month.unreviewedCount)}
        </AppText>
      </View>
      <ProgressBar
        progress={1 - month.unreviewedCount / month.songCount}
        color={isDone ? 'keep' : 'accent'}
        height={3}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6, padding: 10 },
  covers: { flexDirection: 'row', margin: -2 },
  overlappedSlot: { flex: 1, maxWidth: COVER_SIZE + spacing.xs },
  coverRim: { width: COVER_SIZE + 4, padding: 2, borderRadius: 10 },
  labels: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
