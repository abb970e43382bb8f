import { foldText } from '../text/foldText';
import { splitAtFeaturing, splitNames } from './artistCredits';
import { normalizeWords } from './normalizeWords';
import { findPartNumber, NUMBER } from './partNumbers';
import { findSourceName, isVersionTag } from './versionTags';
import { compileTerms } from './vocabulary/compileTerms';
import { GUEST_PREFIX_TERMS, NON_NAME_TERMS } from './vocabulary/titleTerms';

const GUEST_PREFIX_PATTERN = new RegExp(
  `^${compileTerms(GUEST_PREFIX_TERMS)}[./:]? (?!(?:${compileTerms(NON_NAME_TERMS)}|${NUMBER})\\b)`,
);
const PRODUCER_PATTERN = /^prod(?:uced by|\.| by)? ?\b/;
const MOVEMENT_PATTERN = /^(?:[ivx]+\.|no\. ?\d+) /;

const EMPTY_SEGMENT = { titleWords: '', tagWords: '', sourceName: '', guestNames: [] };

/** Parses the first segment of a title, which is never a version tag. */
export function parseMainSegment(segment) {
  const [text, guestText] = splitAtFeaturing(foldText(segment));
  if (guestText === '' || text === '') {
    return { titleWords: normalizeWords(foldText(segment)), guestNames: [] };
  }
  const partNumber = findPartNumber(normalizeWords(guestText));
  return {
    titleWords: `${normalizeWords(text)} ${partNumber}`.trim(),
    guestNames: splitNames(guestText),
  };
}

/**
 * Parses a bracketed or dashed segment into `{ titleWords, tagWords, sourceName, guestNames }`.
 * A segment that no rule recognizes is a subtitle, and all of it is `titleWords`.
 */
export function parseSegment(segment) {
  const [text, guestText] = splitAtFeaturing(foldText(segment));
  const guestNames = splitNames(guestText);
  const words = normalizeWords(text);
  if (words === '') {
    return { ...EMPTY_SEGMENT, guestNames };
  }
  const sourceName = findSourceName(text, words);
  if (sourceName !== '') {
    return { titleWords: '', tagWords: `from ${sourceName}`, sourceName, guestNames };
  }
  if (!MOVEMENT_PATTERN.test(text) && isVersionTag(text, words)) {
    return { titleWords: findPartNumber(words), tagWords: words, sourceName, guestNames };
  }
  const guestPrefix = GUEST_PREFIX_PATTERN.exec(text)?.[0];
  if (guestPrefix) {
    return { ...EMPTY_SEGMENT, guestNames: splitNames(text.slice(guestPrefix.length)) };
  }
  if (PRODUCER_PATTERN.test(text)) {
    return { ...EMPTY_SEGMENT, tagWords: words, guestNames };
  }
  return { ...EMPTY_SEGMENT, titleWords: words, guestNames };
}
