import { xor } from 'lodash-es';
import { listGenreOptions } from '../../domain/filters/facetOptions';
import { getGenreKey } from '../../domain/filters/genres';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { Button } from '../ui';
import { FacetChips } from './FacetChips';

const TOP_GENRE_COUNT = 7;

/** The `optionLimit` largest genres whose name holds `query`, and the selected ones among the rest. */
export function GenreFacet({
  title = 'Genre',
  facets,
  filter,
  query = '',
  optionLimit = TOP_GENRE_COUNT,
  onChange,
  onShowMore,
}) {
  const queryKey = getGenreKey(query);
  const foundOptions = (facets ? listGenreOptions(facets) : []).filter(option =>
    getGenreKey(option.label).includes(queryKey),
  );
  const options = foundOptions.filter((option, index) => index < optionLimit || option.isSelected);
  const remainingCount = foundOptions.length - options.length;

  return (
    <FacetChips
      title={title}
      options={facets && options}
      emptyMessage={queryKey ? 'No genre in this list has that name.' : undefined}
      onSelect={key => onChange({ genreKeys: xor(filter.genreKeys, [key]) })}
      testID="genre"
    >
      {remainingCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={`${formatInteger(remainingCount)} more`}
          aria-label="Show more genres"
          onPress={onShowMore}
          testID="genre-more-button"
        />
      )}
    </FacetChips>
  );
}
