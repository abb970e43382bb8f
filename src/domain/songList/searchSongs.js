import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';
import { filterInSlices } from '../filterInSlices';
import { getCachedValue } from './getCachedValue';

// Without these, "dont" finds "Don’t" and "rem" finds "R.E.M.".
const IGNORED_PUNCTUATION_PATTERN = /['.]/g;

const toSearchText = text => foldText(text).replace(IGNORED_PUNCTUATION_PATTERN, '');

const lastSearchByIndexes = new WeakMap();

async function buildSearchIndex(songs) {
  const searchTexts = [];
  await forEachInSlices(songs, ({ title, artist, album }) => {
    searchTexts.push(toSearchText(`${title} ${artist} ${album}`));
  });
  return searchTexts;
}

/** Resolves to the searchable text of each song. It is built on first use, once per `songs`. */
export function loadSearchIndex(songs) {
  return getCachedValue({ owner: songs, name: 'searchIndex' }, () => buildSearchIndex(songs));
}

/** Resolves to the `songIndexes` whose title, artist and album together hold every word of `query`. */
export async function searchSongs({ songs, songIndexes, query }) {
  const queryText = toSearchText(query).trim();
  if (queryText === '') {
    return songIndexes;
  }
  const searchTexts = await loadSearchIndex(songs);
  // Typing on can only narrow the result, so most keystrokes search the previous matches alone.
  const lastSearch = lastSearchByIndexes.get(songIndexes);
  const isNarrowing = lastSearch !== undefined && queryText.startsWith(lastSearch.queryText);
  let matchingIndexes = isNarrowing ? lastSearch.matchingIndexes : songIndexes;
  for (const term of queryText.split(/\s+/)) {
    matchingIndexes = await filterInSlices(matchingIndexes, songIndex =>
      searchTexts[songIndex].includes(term),
    );
  }
  lastSearchByIndexes.set(songIndexes, { queryText, matchingIndexes });
  return matchingIndexes;
}
