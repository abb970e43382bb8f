import { castArray } from 'lodash-es';
import { filterInSlices } from '../filterInSlices';
import { loadFacetIndex } from './facetIndex';
import { ANY_TIME, hasPlayCountRange } from './songFilter';

function isInPlayCountRange(playCount, { minPlayCount, maxPlayCount }) {
  return playCount !== null && playCount >= minPlayCount && playCount <= (maxPlayCount ?? Infinity);
}

/** `matches` says whether each value of `column` passes the filter; `counts` starts at zero. */
function createTally({ values, valueIndexes }, isMatch) {
  return { values, valueIndexes, matches: values.map(isMatch), counts: values.map(() => 0) };
}

function createTallies({ genre, decade, playCount, lastPlayed }, filter) {
  const { genreKeys, decades } = filter;
  return {
    genre: createTally(
      genre,
      keys => genreKeys.length === 0 || keys.some(key => genreKeys.includes(key)),
    ),
    decade: createTally(decade, value => decades.length === 0 || decades.includes(value)),
    playCount: createTally(
      playCount,
      value => !hasPlayCountRange(filter) || isInPlayCountRange(value, filter),
    ),
    lastPlayed: createTally(
      lastPlayed,
      value => filter.lastPlayed === ANY_TIME || filter.lastPlayed === value,
    ),
  };
}

/**
 * Returns a function that counts a song in each facet when it passes the other three, and
 * returns whether it passes all four.
 */
function createSongCounter({ genre, decade, playCount, lastPlayed }) {
  return songIndex => {
    if (!playCount.matches[playCount.valueIndexes[songIndex]]) {
      return false;
    }
    const genreIndex = genre.valueIndexes[songIndex];
    const decadeIndex = decade.valueIndexes[songIndex];
    const lastPlayedIndex = lastPlayed.valueIndexes[songIndex];
    const matchesGenre = genre.matches[genreIndex];
    const matchesDecade = decade.matches[decadeIndex];
    const matchesLastPlayed = lastPlayed.matches[lastPlayedIndex];
    if (matchesDecade && matchesLastPlayed) {
      genre.counts[genreIndex] += 1;
    }
    if (matchesGenre && matchesLastPlayed) {
      decade.counts[decadeIndex] += 1;
    }
    if (matchesGenre && matchesDecade) {
      lastPlayed.counts[lastPlayedIndex] += 1;
    }
    return matchesGenre && matchesDecade && matchesLastPlayed;
  };
}

function sumCountsByOption({ values, counts }) {
  const countByOption = new Map();
  counts.forEach((count, valueIndex) => {
    if (count > 0) {
      castArray(values[valueIndex]).forEach(option => {
        countByOption.set(option, (countByOption.get(option) ?? 0) + count);
      });
    }
  });
  return countByOption;
}

/**
 * Filters `songIndexes` and counts every facet in one pass. Resolves to the matching `songIndexes`
 * in their given order, `genreNameByKey`, and `counts`: for `genre`, `decade` and `lastPlayed`, a
 * Map from option to its song count under the other facets' selections.
 */
export async function applyFilter({ songs, songIndexes, filter, today }) {
  const facetIndex = await loadFacetIndex(songs, today);
  const tallies = createTallies(facetIndex, filter);
  const matchingIndexes = await filterInSlices(songIndexes, createSongCounter(tallies));
  return {
    songIndexes: matchingIndexes,
    genreNameByKey: facetIndex.genre.nameByKey,
    counts: {
      genre: sumCountsByOption(tallies.genre),
      decade: sumCountsByOption(tallies.decade),
      lastPlayed: sumCountsByOption(tallies.lastPlayed),
    },
  };
}
