import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { formatUnreviewedCount } from '../../domain/formatting/formatNumbers';
import { getShortMonthTitle } from '../../domain/formatting/getSourceTitle';
import { spacing, useTheme } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { AppText, Card, ProgressBar, Skeleton } from '../ui';

export const COVER_COUNT = 3;

const COVER_SIZE = 42;

/** Overlapping covers that spread across the tile, whatever its width. */
function CoverStack({ songs }) {
  const { colors } = useTheme();
  const coverCount = songs?.length ?? COVER_COUNT;
  return (
    <View style={styles.covers}>
      {range(coverCount).map(index => (
        <View key={index} style={index < coverCount - 1 && styles.overlappedSlot}>
          <View style={[styles.coverRim, { backgroundColor: colors.surface }]}>
            {songs ? (
              <SongArtwork song={songs[index]} size={COVER_SIZE} />
            ) : (
              <Skeleton width={COVER_SIZE} height={COVER_SIZE} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

/** `month` is an item of `summarizeMonths`. Without `coverSongs` the covers are skeletons. */
export function MonthTileContent({ month, coverSongs, ...cardProps }) {
  const isDone = month.unreviewedCount === 0;
  return (
    <Card style={styles.tile} {...cardProps}>
      <CoverStack songs={coverSongs} />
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
