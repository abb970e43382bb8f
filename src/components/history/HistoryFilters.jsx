import { ScrollView, StyleSheet, View } from 'react-native';
import { DECIDED_LABELS } from '../../domain/formatting/songLabels';
import { spacing } from '../../theme';
import { Chip, SearchField } from '../ui';

/** `filter` is `{ query, type }`, where a null `type` shows every decision. */
export function HistoryFilters({ filter, committedCounts, onChange }) {
  const types = Object.keys(DECIDED_LABELS).filter(
    type => committedCounts[type] > 0 || type === filter.type,
  );
  return (
    <View style={styles.filters}>
      <SearchField
        value={filter.query}
        onChangeText={query => onChange({ ...filter, query })}
        placeholder="Song, artist or album"
        aria-label="Search history"
        style={styles.search}
        testID="history-search"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...types].map(type => (
          <Chip
            key={type}
            label={DECIDED_LABELS[type] ?? 'All'}
            count={committedCounts[type]}
            isSelected={type === filter.type}
            onPress={() => onChange({ ...filter, type })}
            testID={`history-type-${type ?? 'all'}`}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  search: { marginHorizontal: spacing.screen },
  chips: { gap: 6, paddingHorizontal: spacing.screen },
});
