import { forEachInSlices } from '../timeSlicing';
import { getGenreKey, splitGenres, UNKNOWN_GENRE_KEY } from './genres';

function pickMostFrequentNames(spellings) {
  const bestSpellingByKey = new Map();
  spellings.forEach(spelling => {
    if (spelling.songCount > (bestSpellingByKey.get(spelling.key)?.songCount ?? 0)) {
      bestSpellingByKey.set(spelling.key, spelling);
    }
  });
  const nameByKey = new Map();
  bestSpellingByKey.forEach(({ name }, key) => nameByKey.set(key, name));
  return nameByKey;
}

/**
 * Merges the spellings in `genreLists`, which are distinct results of `joinGenres` with
 * `songCounts` songs each. Resolves to the genre keys of each list, and to each key's most frequent
 * spelling. A list has the unknown key only when it has no other.
 */
export async function normalizeGenreLists(genreLists, songCounts) {
  const spellingByName = new Map();
  const keyLists = [];

  function getSpelling(name) {
    if (!spellingByName.has(name)) {
      spellingByName.set(name, { name, key: getGenreKey(name), songCount: 0 });
    }
    return spellingByName.get(name);
  }

  await forEachInSlices(genreLists, (genreList, listIndex) => {
    const keys = [];
    splitGenres(genreList).forEach(name => {
      const spelling = getSpelling(name.trim());
      if (spelling.key !== UNKNOWN_GENRE_KEY) {
        spelling.songCount += songCounts[listIndex];
        if (!keys.includes(spelling.key)) {
          keys.push(spelling.key);
        }
      }
    });
    keyLists.push(keys.length > 0 ? keys : [UNKNOWN_GENRE_KEY]);
  });
  return { keyLists, nameByKey: pickMostFrequentNames(spellingByName) };
}
