import { foldText } from '../text/foldText';
import { parseMainSegment, parseSegment } from './parseSegment';
import { containsYear, findPartNumber, normalizePartNumbers, NUMBER } from './partNumbers';
import { splitFirstSegment, splitSegments } from './splitTitle';
import { getVersionKey } from './versionTags';
import { compileTerms, createPhraseMatcher } from './vocabulary/compileTerms';
import { GENERIC_QUALIFIER_TERMS, GENERIC_TERMS, PART_TERMS } from './vocabulary/titleTerms';

/** Tests whether a `baseTitle` such as "intro" or "i allegro" is shared by unrelated songs. */
export const isGenericTitle = createPhraseMatcher(
  compileTerms(GENERIC_TERMS, PART_TERMS),
  `(?:#?${NUMBER}|${compileTerms(GENERIC_QUALIFIER_TERMS)})`,
);

const NUMBERED_DETAIL_PATTERN = /^(?!no |nr )\D+ \d+$/;

const hasTag = segment => Boolean(segment?.tagWords);

// "(Live) [Oslo 1999]" and "(Demo) [Reel 2] - Remaster" describe the version further.
function isTagDetail(segments, index) {
  const { titleWords } = segments[index];
  const isAfterTag = hasTag(segments[index - 1]);
  const isBeforeTag = hasTag(segments[index + 1]);
  if (titleWords === '' || !(isAfterTag || isBeforeTag)) {
    return false;
  }
  const isDetail = isAfterTag
    ? (isBeforeTag && NUMBERED_DETAIL_PATTERN.test(titleWords)) || containsYear(titleWords)
    : titleWords.length === 4 && containsYear(titleWords);
  return isDetail && findPartNumber(titleWords) === '' && !isGenericTitle(titleWords);
}

/** Parses the segments after a title's first. `titleWords` are those that belong to the title. */
export function parseSuffix(suffix) {
  const labels = splitSegments(suffix);
  const segments = labels.map(parseSegment);
  const tags = [];
  let titleWords = '';
  let sourceName = '';
  let guestNames = [];

  segments.forEach((segment, index) => {
    const label = labels[index];
    if (hasTag(segment)) {
      tags.push({ label, words: segment.tagWords });
    }
    if (!hasTag(segment) && isTagDetail(segments, index)) {
      tags.push({ label, words: segment.titleWords });
    } else if (segment.titleWords !== '') {
      titleWords += ` ${segment.titleWords}`;
    }
    sourceName ||= segment.sourceName;
    guestNames = guestNames.concat(segment.guestNames);
  });

  const tagWords = tags.map(tag => tag.words).join(' ');
  return {
    titleWords,
    tags,
    tagWords,
    versionKey: getVersionKey(tagWords),
    sourceName,
    guestNames,
  };
}

/**
 * Parses `title` into the normalized `baseTitle` that all versions of a song share, and its `main`
 * segment and `suffix`. `getSuffix` is a memoized `parseSuffix`: suffixes recur across a library.
 */
export function parseTitle(title, getSuffix) {
  const { segment: mainText, suffix: suffixText } = splitFirstSegment(title);
  const main = parseMainSegment(mainText);
  const suffix = getSuffix(suffixText);
  const words = normalizePartNumbers((main.titleWords + suffix.titleWords).trim());
  // A title of only punctuation, such as "?" or "...", stays as it is.
  return { baseTitle: words || foldText(mainText || title.trim()), main, suffix };
}

/** Returns the version tags of `title` as written ("Live · 2011 Remaster"), or `null`. */
export function getVersionLabel(title) {
  const { tags } = parseSuffix(splitFirstSegment(title ?? '').suffix);
  return tags.map(tag => tag.label.replace(/-$/, '')).join(' · ') || null;
}
