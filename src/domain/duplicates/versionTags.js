import { normalizeWords } from './normalizeWords';
import { containsYear, NUMBER } from './partNumbers';
import { compileTerms, createPhraseMatcher } from './vocabulary/compileTerms';
import * as terms from './vocabulary/versionTags';

const YEAR = '(?:19|20)\\d\\d';

const TAG_PATTERNS = [
  new RegExp(`^${compileTerms(terms.FIRST_WORD_TERMS)}(?: |$)`),
  new RegExp(`(?:^| )${compileTerms(terms.ANYWHERE_TERMS)}(?: |$)`),
  new RegExp(`(?:^| )${compileTerms(terms.LAST_WORD_TERMS)}(?:(?: ${NUMBER})*| .*${YEAR})$`),
  new RegExp(
    `^(?:live|directo) .*(?:${YEAR}|\\b\\d\\d$|tour)|${YEAR}.* live$|(?:^| )take ${NUMBER}$`,
  ),
];
const NON_LATIN_PATTERN = /[\u0e00-\uffff]/;
const UNSPACED_TAG_PATTERN = new RegExp(
  `${compileTerms(terms.UNSPACED_TERMS)}|${compileTerms(terms.UNSPACED_SUFFIXES)}$`,
);
// "Live / Oslo" and "Live @ The Roxy", but not "Live Forever".
const PUNCTUATED_LIVE_PATTERN = /^live ?(?:[,/:;@]|- )|[,/;] ?live$/;

const SUBTITLE_PATTERN = new RegExp(`(?:^| )${compileTerms(terms.SUBTITLE_TERMS)}(?: |$)`);
const CLAUSE_SEPARATOR_PATTERN = /[,;/]/;

const QUALIFIER = `(?:\\d+|${compileTerms(terms.QUALIFIER_TERMS)})`;
const isStandaloneTag = createPhraseMatcher(compileTerms(terms.STANDALONE_TERMS), QUALIFIER);
const isUnnamedTag = createPhraseMatcher(
  compileTerms(terms.STANDALONE_TERMS, terms.ANYWHERE_TERMS),
  QUALIFIER,
);

const SOURCE_PREFIX_PATTERN = new RegExp(`^${compileTerms(terms.SOURCE_PREFIX_TERMS)} `);
const SOURCE_MEDIUM_PATTERN = new RegExp(` ${compileTerms(terms.SOURCE_MEDIUM_TERMS)}(?: |$)`);
const UNSPACED_SOURCE_PATTERN = new RegExp(`.${compileTerms(terms.UNSPACED_SOURCE_SUFFIXES)}$`);
const QUOTATION_PATTERN = /["«《「『](.+)["»》」』]| '(.+)'(?: |$)/;

/** Tests whether a title segment, given folded and as normalized words, names a version. */
export function isVersionTag(foldedText, words) {
  const hasTagTerm =
    isStandaloneTag(words) ||
    PUNCTUATED_LIVE_PATTERN.test(foldedText) ||
    TAG_PATTERNS.some(pattern => pattern.test(words)) ||
    (NON_LATIN_PATTERN.test(words) && UNSPACED_TAG_PATTERN.test(words));
  return hasTagTerm && !SUBTITLE_PATTERN.test(words);
}

/** Returns the subtitle that shares a segment with a tag ("dawn" of "dawn / live"), or `''`. */
export function findSubtitleBeforeTag(foldedText) {
  const clauses = foldedText.split(CLAUSE_SEPARATOR_PATTERN).map(normalizeWords);
  const tagIndex = clauses.findIndex(words => isVersionTag(words, words));
  const subtitle = tagIndex > 0 ? clauses.slice(0, tagIndex).join(' ') : '';
  // In "A, B & C Remix" the commas separate the remixers.
  return subtitle !== '' && !containsYear(subtitle) && isUnnamedTag(clauses[tagIndex])
    ? subtitle
    : '';
}

/** Returns the normalized film or series that a title segment names as its source, or `''`. */
export function findSourceName(foldedText, words) {
  const hasPrefix = SOURCE_PREFIX_PATTERN.test(words);
  if (!hasPrefix && !UNSPACED_SOURCE_PATTERN.test(words)) {
    return '';
  }
  const quotation = QUOTATION_PATTERN.exec(foldedText);
  if (quotation) {
    return normalizeWords(quotation[1] ?? quotation[2]);
  }
  // Without quotes or a medium, "(From the Heart)" is a subtitle.
  return !hasPrefix || SOURCE_MEDIUM_PATTERN.test(words) ? words : '';
}

/** Returns a key that is equal for "2011 Remastered Version" and "Remaster 2011". */
export function getVersionKey(tagWords) {
  const canonicalWords = tagWords
    .split(' ')
    .map(word => terms.TAG_WORD_SYNONYMS.get(word) ?? word)
    .filter(Boolean);
  return canonicalWords.sort().join(' ') || tagWords;
}
