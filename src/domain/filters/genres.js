import { foldText } from '../text/foldText';

export const UNKNOWN_GENRE_KEY = '';

/** Joins a song's genres into one key. No genre name contains this control character. */
export const GENRE_SEPARATOR = '\u0000';

// Whitespace, and ASCII, general and CJK punctuation. The letters of every script remain.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00b7\u2000-\u206f\u3001-\u3003\u3008-\u3011\u30fb]/g;

/**
 * Returns one key for names that differ only in case, accents, spacing or punctuation. A name
 * without letters or digits gives `UNKNOWN_GENRE_KEY`.
 */
export function getGenreKey(name) {
  return foldText(name).replace(SEPARATOR_PATTERN, '');
}
