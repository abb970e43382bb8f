import { foldText } from '../text/foldText';
import { parseMainSegment, parseSegment } from './parseSegment';
import { containsYear, findPartNumber, normalizePartNumbers, NUMBER } from './partNumbers';
import { splitTitle } from './splitTitle';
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

/**
 * Parses `title` into the normalized `baseTitle` that all versions of a song share, its `tags`
 * (`{ label, words }`), `spelling`, `guestNames` and the `sourceName` of a soundtrack song.
 * A scan passes a memoized `getSegment`, because the same tags recur across a library.
 */
export function parseTitle(title, getSegment = parseSegment) {
  const segmentTexts = splitTitle(title);
  const mainText = segmentTexts.shift() ?? '';
  const { spelling, titleWords, guestNames } = parseMainSegment(mainText);
  const parsedTitle = { baseTitle: titleWords, spelling, tags: [], sourceName: '', guestNames };

  segmentTexts.map(getSegment).forEach((segment, index, segments) => {
    const label = segmentTexts[index];
    if (hasTag(segment)) {
      parsedTitle.tags.push({ label, words: segment.tagWords });
    }
    if (!hasTag(segment) && isTagDetail(segments, index)) {
      parsedTitle.tags.push({ label, words: segment.titleWords });
    } else if (segment.titleWords !== '') {
      parsedTitle.baseTitle += ` ${segment.titleWords}`;
    }
    parsedTitle.sourceName ||= segment.sourceName;
    parsedTitle.guestNames.push(...segment.guestNames);
  });

  // A title of only punctuation, such as "?" or "...", stays as it is.
  parsedTitle.baseTitle =
    normalizePartNumbers(parsedTitle.baseTitle.trim()) || foldText(mainText || title.trim());
  return parsedTitle;
}

/** Returns the version tags of `title` as written ("Live · 2011 Remaster"), or `null`. */
export function getVersionLabel(title) {
  const labels = parseTitle(title ?? '').tags.map(tag => tag.label.replace(/-$/, ''));
  return labels.join(' · ') || null;
}
