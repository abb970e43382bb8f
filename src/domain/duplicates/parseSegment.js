import { foldText } from '../text/foldText';
import { splitAtFeaturing, splitNames } from './artistCredits';
import { normalizeWords } from './normalizeWords';
import { findPartNumber, NUMBER } from './partNumbers';
import { findSourceName, findSubtitleBeforeTag, isVersionTag } from './versionTags';
import { compileTerms } from './vocabulary/compileTerms';
import {
  GUEST_PREFIX_TERMS,
  GUEST_PREPOSITION_TERMS,
  NON_NAME_TERMS,
} from './vocabulary/titleTerms';

const BEFORE_NAME = `[./:]? (?!(?:${compileTerms(NON_NAME_TERMS)}|${NUMBER})(?: |$))`;
const GUEST_PREFIX_PATTERN = new RegExp(
  `^(?:${compileTerms(GUEST_PREFIX_TERMS)}|(${compileTerms(GUEST_PREPOSITION_TERMS)}))${BEFORE_NAME}`,
);
const PRODUCER_PATTERN = /^prod(?:uced by|\.| by)? ?\b/;
const MOVEMENT_PATTERN = /^(?:[ivx]+\.|no\. ?\d+) /;

const EMPTY_SEGMENT = { titleWords: '', tagWords: '', sourceName: '', guestNames: [] };

/** Parses the first segment of a title, which is never a tag. `spelling` keeps its punctuation. */
export function parseMainSegment(segment) {
  const foldedText = foldText(segment);
  const { text, guestText } = splitAtFeaturing(foldedText);
  if (guestText === '' || text === '') {
    return { spelling: foldedText, titleWords: normalizeWords(foldedText), guestNames: [] };
  }
  const partNumber = findPartNumber(normalizeWords(guestText));
  return {
    spelling: text.trim(),
    titleWords: `${normalizeWords(text)} ${partNumber}`.trim(),
    guestNames: splitNames(guestText),
  };
}

/**
 * Parses a bracketed or dashed segment into `{ titleWords, tagWords, sourceName, guestNames }`.
 * A segment that no rule recognizes is a subtitle, and all of it is `titleWords`.
 */
export function parseSegment(segment) {
  const { text, guestText } = splitAtFeaturing(foldText(segment));
  const guestNames = splitNames(guestText);
  const words = normalizeWords(text);
  if (words === '') {
    return { ...EMPTY_SEGMENT, titleWords: findPartNumber(normalizeWords(guestText)), guestNames };
  }
  const sourceName = findSourceName(text, words);
  if (sourceName !== '') {
    return { titleWords: '', tagWords: words, sourceName, guestNames };
  }
  if (!MOVEMENT_PATTERN.test(text) && isVersionTag(text, words)) {
    const titleWords = findSubtitleBeforeTag(text) || findPartNumber(words);
    return { titleWords, tagWords: words, sourceName, guestNames };
  }
  const [guestPrefix, preposition = ''] = GUEST_PREFIX_PATTERN.exec(text) ?? [];
  if (guestPrefix && segment.startsWith(preposition)) {
    return { ...EMPTY_SEGMENT, guestNames: splitNames(text.slice(guestPrefix.length)) };
  }
  if (PRODUCER_PATTERN.test(text)) {
    return { ...EMPTY_SEGMENT, tagWords: words, guestNames };
  }
  return { ...EMPTY_SEGMENT, titleWords: words, guestNames };
}
