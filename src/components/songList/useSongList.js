import { useCallback, useState } from 'react';
import { EMPTY_FILTER } from '../../domain/filters/songFilter';
import { isSameSource, RANDOM_SOURCE } from '../../domain/library/songSources';
import { buildSongList } from '../../domain/songList/buildSongList';
import {
  createRandomOrder,
  reshuffleSongList,
  SOURCE_ORDER,
} from '../../domain/songList/songOrder';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectSongListContext } from '../../store/songList/songListSelectors';

/**
 * Holds the `criteria` of a list of `source`. `songList` is undefined until it first loads, and
 * null while the source needs Pro.
 */
export function useSongList(source, initialFilter) {
  const context = useFocusedSelector(state => selectSongListContext(state, source));
  const [criteria, setCriteria] = useState(() => ({
    source,
    order: isSameSource(source, RANDOM_SOURCE) ? createRandomOrder() : SOURCE_ORDER,
    query: '',
    filter: initialFilter ?? EMPTY_FILTER,
    showsReviewed: false,
  }));
  const { value: songList } = useAsyncResult(
    useCallback(async () => context && buildSongList(context, criteria), [context, criteria]),
  );

  const updateCriteria = fields => setCriteria(current => ({ ...current, ...fields }));

  return {
    songList: context && (songList ?? undefined),
    criteria,
    updateCriteria,
    shuffleSongs: async () => updateCriteria({ order: await reshuffleSongList(songList) }),
  };
}
