import { joinGenres } from '../domain/filters/genres';
import { isTextList } from '../domain/typeChecks';

const genresByKey = new Map();

/** Returns one shared array for equal `genres`. A library has few distinct lists, and many songs. */
export function internGenres(genres) {
  const key = joinGenres(genres);
  const knownGenres = genresByKey.get(key);
  if (knownGenres?.length === genres.length) {
    return knownGenres;
  }
  if (!isTextList(genres)) {
    throw new Error(`Invalid genres: length=${genres.length}`);
  }
  genresByKey.set(key, genres);
  return genres;
}
