// Symbols that carry meaning are absent: "C#", "$5", "100%", "Love+" and emoji.
const PUNCTUATION =
  '\\t\\n\\r!"(),\\-./:;<>?@[\\\\\\]^_{|}~*¡¿«»·\\u200b-\\u200f\\u2016-\\u205e\\ufeff、。〈-】〔-〟・।،؟';
const SEPARATOR_PATTERN = new RegExp(`[${PUNCTUATION}]`, 'g');
const REPEATED_SPACE_PATTERN = / {2,}/g;
const PUNCTUATION_PATTERN = new RegExp(`[${PUNCTUATION}&+'\`]`);
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9 ]/;

const INITIALISM_PATTERN = /\b(?:[a-z]\.)+[a-z]\b/g;
const CONJUNCTION_PATTERN = /&amp;|&| \+ | '?n'? |'n'/g;
const APOSTROPHE_PATTERN = /['`]/g;

// Spacing between Chinese, Japanese or Korean words varies from release to release.
const CJK_CHARACTER = '[\\u3040-\\u9fff\\uac00-\\ud7af]';
const CJK_PATTERN = new RegExp(CJK_CHARACTER);
const CJK_SPACE_PATTERN = new RegExp(`(${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'g');

function removePunctuation(foldedText) {
  return foldedText
    .replace(INITIALISM_PATTERN, initialism => initialism.replaceAll('.', ''))
    .replace(CONJUNCTION_PATTERN, ' and ')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(REPEATED_SPACE_PATTERN, ' ');
}

/**
 * Reduces `foldedText` to words separated by single spaces. Word boundaries are kept, because
 * "Now Here" is not "Nowhere" and "1.2" is not "12".
 */
export function normalizeWords(foldedText) {
  const hasRegularSpacing = !foldedText.includes('  ') && !foldedText.includes(' n ');
  if (hasRegularSpacing && !NON_ALPHANUMERIC_PATTERN.test(foldedText)) {
    return foldedText.trim();
  }
  const isRegular = hasRegularSpacing && !PUNCTUATION_PATTERN.test(foldedText);
  const words = (isRegular ? foldedText : removePunctuation(foldedText)).trim();
  return CJK_PATTERN.test(words) ? words.replace(CJK_SPACE_PATTERN, '$1') : words;
}
