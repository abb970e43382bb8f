import { range } from 'lodash-es';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { spacing } from '../../theme';
import { SectionHeader } from '../ui';
import { MonthTile } from './MonthTile';

/** Renders one row of `buildMonthGridRows`. */
export function MonthGridRow({ row, library, columnCount }) {
  if (row.kind === 'year') {
    return (
      <SectionHeader
        title={row.year === null ? 'Undated' : String(row.year)}
        detail={row.unreviewedCount === 0 ? 'Done' : `${formatInteger(row.unreviewedCount)} left`}
        style={styles.header}
      />
    );
  }
  return (
    <View style={styles.row}>
      {range(columnCount).map(column => (
        <View key={column} style={styles.cell}>
          {row.entries[column] && <MonthTile library={library} {...row.entries[column]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg, paddingBottom: 10 },
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: spacing.screen, paddingBottom: 10 },
  cell: { flex: 1 },
});
