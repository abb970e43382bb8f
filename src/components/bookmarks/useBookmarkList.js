import { useCallback } from 'react';
import { BOOKMARKS_SOURCE } from '../../domain/library/songSources';
import { buildBookmarkList } from '../../domain/songList/buildSongList';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLedger } from '../../store/decisions/decisionSelectors';
import { selectSongListContext } from '../../store/songList/songListSelectors';

/** Returns the list of bookmarked songs, which is undefined until it first loads. */
export function useBookmarkList() {
  const context = useFocusedSelector(state => selectSongListContext(state, BOOKMARKS_SOURCE));
  const ledger = useFocusedSelector(selectLedger);
  return useAsyncResult(useCallback(() => buildBookmarkList(context, ledger), [context, ledger]))
    .value;
}
