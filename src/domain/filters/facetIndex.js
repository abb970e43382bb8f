import { getCachedValue } from '../songList/getCachedValue';
import { forEachInSlices } from '../timeSlicing';
import { getDecade } from './decades';
import { joinGenres } from './genres';
import { createBracketResolver } from './lastPlayed';
import { normalizeGenreLists } from './normalizeGenreLists';

/**
 * Dictionary-encodes `getValue(song)`: `values` holds each distinct value once, and
 * `valueIndexes[songIndex]` points into it. A filter then tests each value, not each song.
 */
async function encodeColumn(songs, getValue) {
  const indexByValue = new Map();
  const valueIndexes = new Uint32Array(songs.length);
  const songCounts = [];
  await forEachInSlices(songs, (song, songIndex) => {
    const value = getValue(song);
    let valueIndex = indexByValue.get(value);
    if (valueIndex === undefined) {
      valueIndex = songCounts.push(0) - 1;
      indexByValue.set(value, valueIndex);
    }
    valueIndexes[songIndex] = valueIndex;
    songCounts[valueIndex] += 1;
  });
  return { values: Array.from(indexByValue.keys()), valueIndexes, songCounts };
}

/** A value of the genre column is the list of one song's genre keys. */
async function encodeGenreColumn(songs) {
  const column = await encodeColumn(songs, song => joinGenres(song.genres));
  const { keyLists, nameByKey } = await normalizeGenreLists(column.values, column.songCounts);
  return { ...column, values: keyLists, nameByKey };
}

async function buildFacetIndex(songs, today) {
  return {
    genre: await encodeGenreColumn(songs),
    decade: await encodeColumn(songs, song => getDecade(song.releaseYear)),
    playCount: await encodeColumn(songs, song => song.playCount),
    lastPlayed: await encodeColumn(songs, createBracketResolver(today)),
  };
}

/** Resolves to one encoded column per facet. It is built on first use, once per `songs` and date. */
export function loadFacetIndex(songs, today) {
  return getCachedValue({ owner: songs, name: 'facetIndex', version: today }, () =>
    buildFacetIndex(songs, today),
  );
}
