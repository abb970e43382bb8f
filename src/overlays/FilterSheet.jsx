import { sortBy, xor } from 'lodash-es';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FacetChips } from '../components/filters/FacetChips';
import { GenreBrowser } from '../components/filters/GenreBrowser';
import { GenreFacet } from '../components/filters/GenreFacet';
import { PlayCountFacet } from '../components/filters/PlayCountFacet';
import { useFilterDraft } from '../components/filters/useFilterDraft';
import { Button } from '../components/ui';
import { listDecadeOptions, listLastPlayedOptions } from '../domain/filters/facetOptions';
import { countActiveValues, EMPTY_FILTER } from '../domain/filters/songFilter';
import { formatCount } from '../domain/formatting/formatNumbers';
import { listSupportedOptions } from '../domain/providers';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';
import { Sheet } from './Sheet';

function DecadeFacet({ facets, filter, onChange }) {
  return (
    <FacetChips
      title="Decade"
      options={facets && listDecadeOptions(facets)}
      onSelect={decade => onChange({ decades: xor(filter.decades, [decade]) })}
      testID="decade"
    />
  );
}

function LastPlayedFacet({ facets, onChange }) {
  return (
    <FacetChips
      title="Last played"
      options={facets && listLastPlayedOptions(facets)}
      onSelect={lastPlayed => onChange({ lastPlayed })}
      testID="last-played"
    />
  );
}

const FACETS = [
  { name: 'genre', Facet: GenreFacet },
  { name: 'decade', Facet: DecadeFacet },
  { name: 'playCount', Facet: PlayCountFacet, needsPlayData: true },
  { name: 'lastPlayed', Facet: LastPlayedFacet, needsPlayData: true },
];

function getApplyLabel(songCount) {
  if (songCount === null) {
    return 'Counting songs';
  }
  return songCount === 0 ? 'No songs match' : `Show ${formatCount(songCount, 'song')}`;
}

function FacetList({ firstFacet, ...facetProps }) {
  const capabilities = useSelector(selectCapabilities);
  const availableFacets = listSupportedOptions(FACETS, capabilities);
  return (
    <View style={styles.facets}>
      {sortBy(availableFacets, facet => facet.name !== firstFacet).map(({ name, Facet }) => (
        <Facet key={name} {...facetProps} />
      ))}
    </View>
  );
}

/**
 * Edits a copy of `initialFilter` until `onApply(filter)`; give each opening its own `key`. The
 * facet named `firstFacet` goes to the top, so that it is in view on any phone.
 */
export function FilterSheet({ isVisible, songList, initialFilter, firstFacet, onApply, onClose }) {
  // A closed sheet holds its last list, so that a search does not recount facets that nobody sees.
  const [countedList, setCountedList] = useState(songList);
  if (isVisible && countedList !== songList) {
    setCountedList(songList);
  }
  const { filter, updateFilter, facets, songCount } = useFilterDraft(countedList, initialFilter);
  const [showsAllGenres, setShowsAllGenres] = useState(false);
  const showFacetList = () => setShowsAllGenres(false);
  useAndroidBack(isVisible && showsAllGenres, showFacetList);
  useAnnouncement(isVisible && getApplyLabel(songCount), { announcesOnMount: false });

  const facetProps = { facets, filter, onChange: updateFilter };
  const headerProps = showsAllGenres
    ? { title: 'Genres', actionLabel: 'All filters', onAction: showFacetList }
    : {
        title: 'Filters',
        actionLabel: countActiveValues(filter) > 0 ? 'Reset' : undefined,
        onAction: () => updateFilter(EMPTY_FILTER),
      };
  const applyButton = (
    <Button
      label={getApplyLabel(songCount)}
      isLoading={songCount === null}
      disabled={songCount === 0}

      onPress={() => onApply(filter)}
      testID="apply-filter-button"
    />
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      footer={applyButton}
      testID="filter-sheet"
      {...headerProps}
    >
      {showsAllGenres ? (
        <GenreBrowser {...facetProps} />
      ) : (
        <FacetList
          firstFacet={firstFacet}
          onShowMore={() => setShowsAllGenres(true)}
          {...facetProps}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facets: { gap: spacing.md },
});
