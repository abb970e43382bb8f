import { foldText } from '../text/foldText';
import { forEachInSlices } from '../timeSlicing';
import { filterInSlices } from './filterInSlices';
import { getCachedValue } from './getCachedValue';

// Without these, "dont" finds "Don’t" and "rem" finds "R.E.M.".
const IGNORED_PUNCTUATION_PATTERN = /['.]/g;

const toSearchText = text => foldText(text).replace(IGNORED_PUNCTUATION_PATTERN, '');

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
  const terms = toSearchText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) {
    return songIndexes;
  }
  const searchTexts = await loadSearchIndex(songs);
  let matchingIndexes = songIndexes;
  for (const term of terms) {
    matchingIndexes = await filterInSlices(matchingIndexes, songIndex =>
      searchTexts[songIndex].includes(term),
    );
  }
  return matchingIndexes;
}
