// Symbols that carry meaning are absent: "C#", "$5", "100%", "Love+" and emoji.
const PUNCTUATION =
  '\\s!"(),\\-./:;<>?@[\\\\\\]^_{|}~*¡¿«»·\\u200b\\u2016-\\u205e、。〈-】〔-〟・।،؟';
const SEPARATOR_PATTERN = new RegExp(`[${PUNCTUATION}]+`, 'g');
const IRREGULAR_PATTERN = /[^a-z0-9 ]/;

const INITIALISM_PATTERN = /\b(?:[a-z]\.)+[a-z]\b/g;
const CONJUNCTION_PATTERN = /&amp;|&| \+ | '?n'? |'n'/g;
const APOSTROPHE_PATTERN = /['`]/g;

// Spacing between Chinese, Japanese or Korean words varies from release to release.
const CJK_SPACE_PATTERN = /([\u3040-\u9fff\uac00-\ud7af]) (?=[\u3040-\u9fff\uac00-\ud7af])/g;

/**
 * Reduces `foldedText` to words separated by single spaces. Word boundaries are kept, because
 * "Now Here" is not "Nowhere" and "1.2" is not "12".
 */
export function normalizeWords(foldedText) {
  if (!IRREGULAR_PATTERN.test(foldedText) && !foldedText.includes('  ')) {
    return foldedText.replaceAll(' n ', ' and ').trim();
  }
  return foldedText
    .replace(INITIALISM_PATTERN, initialism => initialism.replaceAll('.', ''))
    .replace(CONJUNCTION_PATTERN, ' and ')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(CJK_SPACE_PATTERN, '$1')
    .trim();
}
