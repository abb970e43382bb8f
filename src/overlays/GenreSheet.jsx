import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GenreFacet } from '../components/filters/GenreFacet';
import { Button, SearchField } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { spacing } from '../theme';
import { Sheet } from './Sheet';

const GENRES_PER_PAGE = 50;

// A tall sheet keeps the search field above the keyboard, however few genres are found.
const MIN_WINDOW_HEIGHT_RATIO = 0.7;

/** Every genre of the filter sheet's `draft`, with a search. */
export function GenreSheet({ isVisible, draft, onClose }) {
  const { filter, facets, songCount, updateFilter } = draft;
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [optionLimit, setOptionLimit] = useState(GENRES_PER_PAGE);
  const selectedCount = filter.genreKeys.length;

  function changeGenres(fields) {
    Keyboard.dismiss();
    updateFilter(fields);
  }

  function closeSheet() {
    Keyboard.dismiss();
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title="Genres"
      actionLabel={selectedCount > 0 ? 'Clear' : undefined}
      onAction={() => changeGenres({ genreKeys: [] })}
      footer={<Button label="Done" onPress={closeSheet} testID="genres-done-button" />}
      testID="genre-sheet"
    >
      <View style={[styles.content, { minHeight: height * MIN_WINDOW_HEIGHT_RATIO }]}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder="Search genres"
          testID="genre-search-field"
        />
        <GenreFacet
          title={
            selectedCount > 0
              ? `${selectedCount} selected · ${formatCount(songCount ?? 0, 'song')}`
              : 'Largest first'
          }
          facets={facets}
          filter={filter}
          query={query}
          optionLimit={optionLimit}
          onChange={changeGenres}
          onShowMore={() => setOptionLimit(optionLimit + GENRES_PER_PAGE)}
          testID="all-genres"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
