import { compileTerms } from './vocabulary/compileTerms';
import { PART_TERMS } from './vocabulary/titleTerms';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];
const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

/** A regular expression group for a number in digits, Roman numerals or English words. */
export const NUMBER = `(?:\\d+|[ivx]+|${NUMBER_WORDS.join('|')})`;

const PART = `${compileTerms(PART_TERMS)} ?${NUMBER}(?: (?:and )?${NUMBER})?`;
const LEADING_PART_PATTERN = new RegExp(`^${PART}(?= |$)`);
const TRAILING_PART_PATTERN = new RegExp(`(?:^| )(${PART})$`);
const TRAILING_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const YEAR_PATTERN = /\b(?:19|20)\d\d\b/;
const ENGLISH_PART_PATTERN = new RegExp(`\\b(?:part|pt)s? ?(${NUMBER})\\b`, 'g');

export function containsYear(words) {
  return YEAR_PATTERN.test(words);
}

/** Returns the part number that begins or ends `words` ("pt 2 live" gives "pt 2"), or `''`. */
export function findPartNumber(words) {
  const leadingPart = LEADING_PART_PATTERN.exec(words)?.[0];
  const lastWord = words.slice(words.lastIndexOf(' ') + 1);
  const canEndInPart = /\d$/.test(lastWord) || TRAILING_NUMBER_PATTERN.test(lastWord);
  const trailingPart = canEndInPart ? TRAILING_PART_PATTERN.exec(words)?.[1] : undefined;
  return leadingPart ?? (trailingPart && !containsYear(trailingPart) ? trailingPart : '');
}

/** Spells "Part Two", "Pt. II" and "Pt.2" alike. */
export function normalizePartNumbers(words) {
  if (!words.includes('pt') && !words.includes('part')) {
    return words;
  }
  return words.replace(ENGLISH_PART_PATTERN, (_match, number) => {
    const index = Math.max(ROMAN_NUMERALS.indexOf(number), NUMBER_WORDS.indexOf(number));
    return `part ${index === -1 ? number : index + 1}`;
  });
}
