import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { applyFilter } from '../../domain/filters/applyFilter';
import { EMPTY_FILTER } from '../../domain/filters/songFilter';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { selectToday } from '../../store/app/appSelectors';

function useFilterResult(songList, filter) {
  const today = useSelector(selectToday);
  const { songs, searchedIndexes: songIndexes } = songList ?? {};
  return useAsyncResult(
    useCallback(
      async () => songs && applyFilter({ songs, songIndexes, filter, today }),
      [songs, songIndexes, filter, today],
    ),
  ).value;
}

/**
 * A filter that is being edited for `songList`. `facets` feeds the functions of facetOptions.js,
 * and is null until the counts have loaded.
 */
export function useFilterDraft(songList, initialFilter) {
  const [filter, setFilter] = useState(initialFilter);
  const result = useFilterResult(songList, filter);
  const unfilteredResult = useFilterResult(songList, EMPTY_FILTER);
  const isLoaded = Boolean(result && unfilteredResult);

  return {
    filter,
    updateFilter: useCallback(fields => setFilter(current => ({ ...current, ...fields })), []),
    songCount: isLoaded ? result.songIndexes.length : null,
    facets: isLoaded
      ? {
          filter,
          counts: result.counts,
          unfilteredCounts: unfilteredResult.counts,
          genreNameByKey: result.genreNameByKey,
        }
      : null,
  };
}
