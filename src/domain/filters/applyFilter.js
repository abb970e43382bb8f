import { castArray } from 'lodash-es';
import { forEachInSlices } from '../timeSlicing';
import { loadFacetIndex } from './facetIndex';
import { ANY_TIME, hasPlayCountRange } from './songFilter';

function isInPlayCountRange(playCount, { minPlayCount, maxPlayCount }) {
  return playCount !== null && playCount >= minPlayCount && playCount <= (maxPlayCount ?? Infinity);
}

/** Returns, for each facet, whether each value of its column passes `filter`. */
function matchColumnValues({ genre, decade, playCount, lastPlayed }, filter) {
  const { genreKeys, decades } = filter;
  return {
    genreMatches: genre.values.map(
      keys => genreKeys.length === 0 || keys.some(key => genreKeys.includes(key)),
    ),
    decadeMatches: decade.values.map(value => decades.length === 0 || decades.includes(value)),
    playCountMatches: playCount.values.map(
      value => !hasPlayCountRange(filter) || isInPlayCountRange(value, filter),
    ),
    lastPlayedMatches: lastPlayed.values.map(
      value => filter.lastPlayed === ANY_TIME || filter.lastPlayed === value,
    ),
  };
}

function sumCountsByOption(column, valueCounts) {
  const countByOption = new Map();
  valueCounts.forEach((count, valueIndex) => {
    if (count > 0) {
      castArray(column.values[valueIndex]).forEach(option => {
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
  const { genre, decade, playCount, lastPlayed } = facetIndex;
  const { genreMatches, decadeMatches, playCountMatches, lastPlayedMatches } = matchColumnValues(
    facetIndex,
    filter,
  );
  const genreCounts = genre.values.map(() => 0);
  const decadeCounts = decade.values.map(() => 0);
  const lastPlayedCounts = lastPlayed.values.map(() => 0);
  const matchingIndexes = [];

  await forEachInSlices(songIndexes, songIndex => {
    if (!playCountMatches[playCount.valueIndexes[songIndex]]) {
      return;
    }
    const genreIndex = genre.valueIndexes[songIndex];
    const decadeIndex = decade.valueIndexes[songIndex];
    const lastPlayedIndex = lastPlayed.valueIndexes[songIndex];
    const matchesGenre = genreMatches[genreIndex];
    const matchesDecade = decadeMatches[decadeIndex];
    const matchesLastPlayed = lastPlayedMatches[lastPlayedIndex];
    if (matchesDecade && matchesLastPlayed) {
      genreCounts[genreIndex] += 1;
    }
    if (matchesGenre && matchesLastPlayed) {
      decadeCounts[decadeIndex] += 1;
    }
    if (matchesGenre && matchesDecade) {
      lastPlayedCounts[lastPlayedIndex] += 1;
    }
    if (matchesGenre && matchesDecade && matchesLastPlayed) {
      matchingIndexes.push(songIndex);
    }
  });

  return {
    songIndexes: matchingIndexes,
    genreNameByKey: genre.nameByKey,
    counts: {
      genre: sumCountsByOption(genre, genreCounts),
      decade: sumCountsByOption(decade, decadeCounts),
      lastPlayed: sumCountsByOption(lastPlayed, lastPlayedCounts),
    },
  };
}
