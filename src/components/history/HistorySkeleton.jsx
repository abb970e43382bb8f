import { times } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton } from '../ui';

const ROW_COUNT = 7;

export function HistorySkeleton() {
  return (
    <View accessible aria-busy aria-label="Loading history" style={styles.list}>
      <Skeleton width={110} height={18} />
      {times(ROW_COUNT, index => (
        <View key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.texts}>
            <Skeleton width="60%" />
            <Skeleton width="40%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xl, padding: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
});
