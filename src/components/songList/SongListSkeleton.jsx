import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme';
import { Skeleton } from '../ui';

const TITLE_WIDTHS = ['62%', '48%', '74%', '55%', '68%', '42%'];

export function SongListSkeleton() {
  return (
    <View accessible aria-label="Loading songs" testID="song-list-skeleton">
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={23} height={23} radius={radii.full} />
          <Skeleton width={48} height={48} />
          <View style={styles.texts}>
            <Skeleton width={width} />
            <Skeleton width="36%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 7,
    paddingHorizontal: spacing.screen,
  },
  texts: { flex: 1, gap: spacing.sm },
});
