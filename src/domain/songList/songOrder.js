import { isNeverPlayed } from '../library/songSources';
import { createShuffleSeed, shuffleWithSeed } from '../shuffle';
import { getSongSizeBytes } from '../songSize';
import { sortInSlices } from '../sortInSlices';
import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';
import { filterInSlices } from '../filterInSlices';
import { getCachedValue } from './getCachedValue';

// An order is `SOURCE_ORDER`, `{ key: 'random', shuffleSeed }` or `{ key, direction }`, where the
// key is one of `SORT_VALUE_GETTERS` and the direction is `asc` or `desc`.
export const SOURCE_ORDER = { key: 'source' };

// Null stands for an unknown value, which sorts last in both directions.
const SORT_VALUE_GETTERS = {
  added: song => song.dateAddedAt,
  title: song => foldText(song.title.trim()) || null,
  artist: song => foldText(song.artist.trim()) || null,
  plays: song => song.playCount,
  lastPlayed: song => song.lastPlayedAt ?? (isNeverPlayed(song) ? 0 : null),
  size: song => getSongSizeBytes(song) || null,
};

export function createRandomOrder() {
  return { key: 'random', shuffleSeed: createShuffleSeed() };
}

/** Sorts by `getValue(songIndex)`, with null values last and ties in their given order. */
export async function sortSongIndexes(songIndexes, getValue, direction) {
  const values = [];
  const knownPositions = [];
  const unknownPositions = [];
  await forEachInSlices(songIndexes, (songIndex, position) => {
    const value = getValue(songIndex);
    values.push(value);
    (value === null ? unknownPositions : knownPositions).push(position);
  });
  const sign = direction === 'asc' ? 1 : -1;
  const sortedPositions = await sortInSlices(knownPositions, (left, right) => {
    if (values[left] === values[right]) {
      return left - right;
    }
    return values[left] < values[right] ? -sign : sign;
  });
  const sortedIndexes = [];
  await forEachInSlices(sortedPositions.concat(unknownPositions), position => {
    sortedIndexes.push(songIndexes[position]);
  });
  return sortedIndexes;
}

/** Resolves to `songIndexes` in `order`. Results are cached by the identity of `songIndexes`. */
export async function orderSongs({ songs, songIndexes, order }) {
  const { key, direction, shuffleSeed } = order;
  if (key === SOURCE_ORDER.key) {
    return songIndexes;
  }
  const cacheKey = { owner: songIndexes, name: `${key}-${direction}`, version: shuffleSeed };
  return getCachedValue(cacheKey, () =>
    key === 'random'
      ? shuffleWithSeed(songIndexes, shuffleSeed)
      : sortSongIndexes(songIndexes, index => SORT_VALUE_GETTERS[key](songs[index]), direction),
  );
}

/**
 * Resolves to a new random order for `songList`. The whole source is shuffled, so that the order
 * survives a change of filter, and again until a different song heads the visible list.
 */
export async function reshuffleSongList(songList) {
  const { songs, sourceIndexes, songIndexes } = songList;
  const order = createRandomOrder();
  if (songIndexes.length < 2) {
    return order;
  }
  const listedMask = new Uint8Array(songs.length);
  await forEachInSlices(songIndexes, songIndex => (listedMask[songIndex] = 1));
  const shuffledIndexes = await orderSongs({ songs, songIndexes: sourceIndexes, order });
  const [firstIndex] = await filterInSlices(shuffledIndexes, index => listedMask[index] === 1);
  return firstIndex === songIndexes[0] ? reshuffleSongList(songList) : order;
}
