import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { countActiveValues } from '../../domain/filters/songFilter';
import { loadSearchIndex } from '../../domain/songList/searchSongs';
import { selectLibrary } from '../../store/library/librarySelectors';
import { spacing, useIsLargeText } from '../../theme';
import { ActiveFilterChips } from '../filters/ActiveFilterChips';
import { Chip, SearchField } from '../ui';
import { SORT_OPTIONS } from './sortOptions';

/** Search, filters, order and "Show reviewed". `list` is the result of `useSongList`. */
export function SongListTools({ list, focusesSearch, hasReviewedToggle, onFilter, onSort }) {
  const { songList, criteria, updateCriteria, shuffleSongs } = list;
  const { query, order, filter, showsReviewed } = criteria;
  const { songs } = useSelector(selectLibrary);
  const isLargeText = useIsLargeText();
  const activeValueCount = countActiveValues(filter);
  const sortOption = SORT_OPTIONS.find(option => option.key === order.key);

  return (
    <View style={styles.tools}>
      <View style={styles.searchRow}>
        <SearchField
          value={query}
          onChangeText={text => updateCriteria({ query: text })}
          onFocus={() => loadSearchIndex(songs)}
          autoFocus={focusesSearch}
          placeholder="Search songs"
          aria-label="Search by title, artist or album"
          style={[styles.search, isLargeText && styles.fullWidthSearch]}
          testID="song-search-field"
        />
        <Chip
          icon="filter"
          label="Filters"
          count={activeValueCount || undefined}
          isSelected={activeValueCount > 0}
          onPress={onFilter}
          testID="filter-button"
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="sort"
          label={sortOption?.title ?? 'Order'}
          aria-label={
            sortOption &&
            `Order: ${sortOption.title}, ${sortOption.labelByDirection[order.direction]}`
          }
          isSelected={Boolean(sortOption)}
          onPress={onSort}
          testID="sort-button"
        />
        <Chip
          icon="shuffle"
          label="Random"
          isSelected={order.key === 'random'}
          disabled={!songList}
          onPress={shuffleSongs}
          testID="random-button"
        />
        {hasReviewedToggle && (
          <Chip
            icon={showsReviewed ? 'check' : undefined}
            label="Show reviewed"
            isSelected={showsReviewed}
            onPress={() => updateCriteria({ showsReviewed: !showsReviewed })}
            testID="show-reviewed-button"
          />
        )}
      </ScrollView>
      {songList && (
        <ActiveFilterChips
          songList={songList}
          onChange={remainingFilter => updateCriteria({ filter: remainingFilter })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { paddingTop: spacing.sm },
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  search: { flexGrow: 1, flexBasis: 150 },
  fullWidthSearch: { flexBasis: '100%' },
  chipScroller: { marginHorizontal: -spacing.screen },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
