import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { xor } from 'lodash-es';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { listGenreOptions } from '../../domain/filters/facetOptions';
import { getGenreKey } from '../../domain/filters/genres';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { spacing } from '../../theme';
import { AppText, Button, SearchField } from '../ui';
import { FacetChips } from './FacetChips';

const COLLAPSED_OPTION_COUNT = 7;

// Each further step of "More genres" adds this many, which bounds the chips that a tap renders.
const OPTIONS_PER_EXPANSION = 30;

export function GenreFacet({ facets, filter, onChange }) {
  const [optionLimit, setOptionLimit] = useState(COLLAPSED_OPTION_COUNT);
  const [query, setQuery] = useState('');
  const queryKey = getGenreKey(query);
  const allOptions = facets ? listGenreOptions(facets) : [];
  const foundOptions = allOptions.filter(option => getGenreKey(option.label).includes(queryKey));
  const options = foundOptions.filter((option, index) => index < optionLimit || option.isSelected);
  const remainingCount = foundOptions.length - options.length;

  const searchField = (
    <SearchField
      InputComponent={BottomSheetTextInput}
      value={query}
      onChangeText={setQuery}
      placeholder={`Search ${formatInteger(allOptions.length)} genres`}
      style={styles.spaced}
      testID="genre-search-field"
    />
  );

  return (
    <FacetChips
      title="Genre"
      header={optionLimit > COLLAPSED_OPTION_COUNT && searchField}
      options={facets && options}
      onSelect={key => onChange({ genreKeys: xor(filter.genreKeys, [key]) })}
      testID="genre"
    >
      {remainingCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={`${formatInteger(remainingCount)} more`}
          aria-label="Show more genres"
          onPress={() => setOptionLimit(optionLimit + OPTIONS_PER_EXPANSION)}
          testID="more-genres-button"
        />
      )}
      {queryKey !== '' && options.length === 0 && (
        <AppText color="textSecondary" style={styles.spaced}>
          No genre in this list has that name.
        </AppText>
      )}
    </FacetChips>
  );
}

const styles = StyleSheet.create({
  spaced: { marginVertical: spacing.xs },
});
