import { memoize, orderBy, uniq } from 'lodash-es';
import { getCachedValue } from '../songList/getCachedValue';
import { forEachInSlices } from '../timeSlicing';
import { getDecade } from './decades';
import { GENRE_SEPARATOR, getGenreKey, UNKNOWN_GENRE_KEY } from './genres';
import { createBracketResolver } from './lastPlayed';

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

function pickMostFrequentSpellings(songCountByName, getKey) {
  const entries = orderBy(Array.from(songCountByName), ([, songCount]) => songCount, 'desc');
  // A later entry overwrites an earlier one, so the most frequent spelling goes last.
  return new Map(entries.reverse().map(([name]) => [getKey(name), name.trim()]));
}

/** A value of the genre column is the list of one song's genre keys. */
async function encodeGenreColumn(songs) {
  const column = await encodeColumn(songs, song => song.genres.join(GENRE_SEPARATOR));
  const getKey = memoize(getGenreKey);
  const songCountByName = new Map();
  const values = [];
  await forEachInSlices(column.values, (joinedNames, valueIndex) => {
    const names = joinedNames
      .split(GENRE_SEPARATOR)
      .filter(name => getKey(name) !== UNKNOWN_GENRE_KEY);
    names.forEach(name => {
      songCountByName.set(name, (songCountByName.get(name) ?? 0) + column.songCounts[valueIndex]);
    });
    values.push(names.length > 0 ? uniq(names.map(name => getKey(name))) : [UNKNOWN_GENRE_KEY]);
  });
  return { ...column, values, nameByKey: pickMostFrequentSpellings(songCountByName, getKey) };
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
