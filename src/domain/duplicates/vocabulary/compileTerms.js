import { foldText } from '../../text/foldText';
import { normalizeWords } from '../normalizeWords';

/** Returns a regular expression group that matches the normalized form of any term in `tables`. */
export function compileTerms(...tables) {
  const longestFirst = tables
    .flatMap(table => Object.values(table))
    .flatMap(termList => termList.split(','))
    .map(term => foldText(term).split('*').map(normalizeWords).join('[^ ]*'))
    .sort((left, right) => right.length - left.length);
  return `(?:${longestFirst.join('|')})`;
}

/**
 * Returns a function that tests whether normalized words hold nothing but `terms` and
 * `qualifiers` (regular expression groups), with at least one of `terms`.
 */
export function createPhraseMatcher(terms, qualifiers) {
  const leadingTermPattern = new RegExp(`^${terms}\\d*(?: |$)`);
  const leadingQualifierPattern = new RegExp(`^${qualifiers}(?: |$)`);
  return words => {
    let remainder = words;
    let hasTerm = false;
    while (remainder !== '') {
      const termMatch = leadingTermPattern.exec(remainder);
      const match = termMatch ?? leadingQualifierPattern.exec(remainder);
      if (!match) {
        return false;
      }
      hasTerm ||= termMatch !== null;
      remainder = remainder.slice(match[0].length);
    }
    return hasTerm;
  };
}
