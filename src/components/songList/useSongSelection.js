import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  EMPTY_SELECTION,
  listSelectedSongs,
  remapSelection,
  setSongsSelected,
  summarizeSelection,
} from '../../domain/songList/songSelection';
import { triggerHaptic } from '../../store/settings/settingsThunks';

const EMPTY_LIST = { songs: EMPTY_SELECTION.songs, selectableIndexes: [], songIndexes: [] };

/** The multi-selection of `loadedList`, which may still be missing. */
export function useSongSelection(loadedList) {
  const dispatch = useDispatch();
  const songList = loadedList ?? EMPTY_LIST;
  const [storedSelection, setStoredSelection] = useState(EMPTY_SELECTION);
  const selection = useMemo(
    () => (loadedList ? remapSelection(storedSelection, loadedList) : EMPTY_SELECTION),
    [storedSelection, loadedList],
  );
  const summary = useMemo(() => summarizeSelection(selection, songList), [selection, songList]);

  const setSelected = useCallback(
    (songIndexes, isSelected) =>
      setStoredSelection(current =>
        setSongsSelected(remapSelection(current, songList), songIndexes, isSelected),
      ),
    [songList],
  );

  const changeSelection = useCallback(
    (songIndexes, isSelected) => {
      // The keyboard would cover the batch actions.
      Keyboard.dismiss();
      dispatch(triggerHaptic('selection'));
      setSelected(songIndexes, isSelected);
    },
    [dispatch, setSelected],
  );

  const listSongIndexes = songIds => songIds.map(songId => songList.songIndexById.get(songId));

  return {
    ...summary,
    isSongSelected: songIndex => selection.mask[songIndex] === 1,
    changeSelection,
    toggleAll: () => changeSelection(songList.songIndexes, !summary.isAllSelected),
    listSongs: () => listSelectedSongs(selection, songList),
    clearSelection: useCallback(() => setStoredSelection(EMPTY_SELECTION), []),
    selectSongs: songIds => setSelected(listSongIndexes(songIds), true),
    deselectSongs: songIds => setSelected(listSongIndexes(songIds), false),
  };
}
