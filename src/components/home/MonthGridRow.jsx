import { range } from 'lodash-es';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatUnreviewedCount } from '../../domain/formatting/formatNumbers';
import { spacing } from '../../theme';
import { SectionHeader } from '../ui';
import { MonthTile } from './MonthTile';

const MIN_COLUMN_WIDTH = 118;

export function useMonthColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))));
}

/** Renders one row of `buildMonthGridRows`. */
export const MonthGridRow = memo(function MonthGridRow({ row }) {
  const columnCount = useMonthColumnCount();
  if (row.kind === 'year') {
    return (
      <SectionHeader
        title={row.year === null ? 'Undated' : String(row.year)}
        detail={formatUnreviewedCount(row.unreviewedCount)}
        style={styles.header}
      />
    );
  }
  return (
    <View style={styles.row}>
      {range(columnCount).map(column => (
        <View key={column} style={styles.cell}>
          {row.months[column] && <MonthTile month={row.months[column]} />}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.screen, paddingBottom: 10 },
  cell: { flex: 1 },
});
