import { foldText } from '../text/foldText';

export const UNKNOWN_GENRE_KEY = '';

// No genre name contains this control character.
const GENRE_SEPARATOR = '\u0000';

// Whitespace, and ASCII, general and CJK punctuation. The letters of every script remain.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00b7\u2000-\u206f\u3001-\u3003\u3008-\u3011\u30fb]/g;

/**
 * Returns one key for names that differ only in case, accents, spacing or punctuation. A name
 * without letters or digits gives `UNKNOWN_GENRE_KEY`.
 */
export function getGenreKey(name) {
  return foldText(name).replace(SEPARATOR_PATTERN, '');
}

/** Returns a song's genres as one text, to count by. Most songs have one genre, and `join` is slow. */
export function joinGenres(genres) {
  return genres.length === 1 ? genres[0] : genres.join(GENRE_SEPARATOR);
}

export function splitGenres(joinedGenres) {
  return joinedGenres.split(GENRE_SEPARATOR);
}
