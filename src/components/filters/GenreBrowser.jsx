import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { SearchField } from '../ui';
import { GenreFacet } from './GenreFacet';

const GENRES_PER_PAGE = 50;

// A tall sheet keeps the search field above the keyboard, however few genres are found.
const MIN_WINDOW_HEIGHT_RATIO = 0.7;

/** The filter sheet's page of every genre, with a search. */
export function GenreBrowser({ facets, filter, onChange }) {
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [optionLimit, setOptionLimit] = useState(GENRES_PER_PAGE);
  const selectedCount = filter.genreKeys.length;

  function changeGenres(fields) {
    Keyboard.dismiss();
    onChange(fields);
  }

  return (
    <View style={[styles.page, { minHeight: height * MIN_WINDOW_HEIGHT_RATIO }]}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder="Search genres"
        testID="genre-search-field"
      />
      <GenreFacet
        title={selectedCount > 0 ? `${selectedCount} selected` : 'Largest first'}
        facets={facets}
        filter={filter}
        query={query}
        optionLimit={optionLimit}
        onChange={changeGenres}
        onShowMore={() => setOptionLimit(optionLimit + GENRES_PER_PAGE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg },
});
