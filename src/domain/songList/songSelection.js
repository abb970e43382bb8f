/**
 * `mask[songIndex]` is 1 for each selected song of `songs`. Unlike a Set of ids, a mask of 100,000
 * songs fills and copies within a frame.
 */
export const EMPTY_SELECTION = { songs: [], mask: new Uint8Array(0) };

/** Returns `selection` in the song indexes of `songList`, which change when the library does. */
export function remapSelection(selection, { songs, songIndexById }) {
  if (selection.songs === songs) {
    return selection;
  }
  const mask = new Uint8Array(songs.length);
  const { songs: previousSongs, mask: previousMask } = selection;
  // Songs mostly keep their neighbours, and following the shift spares a Map lookup for each.
  let shift = 0;
  for (let index = 0; index < previousSongs.length; index += 1) {
    if (previousMask[index] === 1) {
      const song = previousSongs[index];
      const songIndex = songs[index + shift] === song ? index + shift : songIndexById.get(song.id);
      if (songIndex !== undefined) {
        mask[songIndex] = 1;
        shift = songIndex - index;
      }
    }
  }
  return { songs, mask };
}

export function setSongsSelected(selection, songIndexes, isSelected) {
  const mask = new Uint8Array(selection.mask);
  const maskValue = Number(isSelected);
  for (let position = 0; position < songIndexes.length; position += 1) {
    mask[songIndexes[position]] = maskValue;
  }
  return { songs: selection.songs, mask };
}

function countSelected({ mask }, songIndexes) {
  let selectedCount = 0;
  for (let position = 0; position < songIndexes.length; position += 1) {
    selectedCount += mask[songIndexes[position]];
  }
  return selectedCount;
}

/**
 * A song that the search or the filter hides stays selected, and counts in `hiddenCount`. A song
 * that has left the list, because it was decided or deleted, does not count at all.
 */
export function summarizeSelection(selection, { selectableIndexes, songIndexes }) {
  const visibleCount = countSelected(selection, songIndexes);
  const selectedCount =
    selectableIndexes === songIndexes ? visibleCount : countSelected(selection, selectableIndexes);
  return {
    selectedCount,
    hiddenCount: selectedCount - visibleCount,
    isAllSelected: visibleCount > 0 && visibleCount === songIndexes.length,
  };
}

/** Returns the selected songs in list order, visible songs before hidden ones. */
export function listSelectedSongs(selection, { selectableIndexes, songIndexes }) {
  const visibleIndexes = songIndexes.filter(songIndex => selection.mask[songIndex] === 1);
  const hiddenMask = setSongsSelected(selection, visibleIndexes, false).mask;
  const hiddenIndexes = selectableIndexes.filter(songIndex => hiddenMask[songIndex] === 1);
  return visibleIndexes.concat(hiddenIndexes).map(songIndex => selection.songs[songIndex]);
}
