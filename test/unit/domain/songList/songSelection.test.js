import {
  EMPTY_SELECTION,
  listSelectedSongs,
  remapSelection,
  setSongsSelected,
  summarizeSelection,
} from '../../../../src/domain/songList/songSelection';
import { createSong } from '../../../support/createSong';

function createList(songIds, fields) {
  const songIndexes = songIds.map((songId, index) => index);
  return {
    songs: songIds.map(songId => createSong(songId)),
    songIndexById: new Map(songIds.map((songId, index) => [songId, index])),
    selectableIndexes: songIndexes,
    songIndexes,
    ...fields,
  };
}

const selectSongs = (list, songIndexes) =>
  setSongsSelected(remapSelection(EMPTY_SELECTION, list), songIndexes, true);

const listSelectedIds = (selection, list) =>
  listSelectedSongs(selection, list).map(song => song.id);

test('counts a selected song that the search hides as hidden', () => {
  const list = createList(['a', 'b', 'c'], { songIndexes: [1, 2] });

  expect(summarizeSelection(selectSongs(list, [0, 1]), list)).toEqual({
    selectedCount: 2,
    hiddenCount: 1,
    isAllSelected: false,
  });
});

test('lists visible songs in list order before hidden songs', () => {
  const list = createList(['a', 'b', 'c'], { songIndexes: [2, 1] });

  expect(listSelectedIds(selectSongs(list, [0, 1, 2]), list)).toEqual(['c', 'b', 'a']);
});

test('omits a selected song that has left the list', () => {
  const list = createList(['a', 'b'], { selectableIndexes: [1], songIndexes: [1] });

  expect(listSelectedIds(selectSongs(list, [0, 1]), list)).toEqual(['b']);
});

test('follows song ids when a refresh changes the song indexes', () => {
  const selection = selectSongs(createList(['a', 'b', 'c']), [0, 2]);
  const refreshedList = createList(['new', 'c', 'b']);

  expect(listSelectedIds(remapSelection(selection, refreshedList), refreshedList)).toEqual(['c']);
});
