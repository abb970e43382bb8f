const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// Characters that Unicode decomposition does not reduce to the form that people type.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ё: 'е',
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '‒': '-',
  '–': '-',
  '—': '-',
  '―': '-',
  '−': '-',
  '〜': '~',
  // NFKC splits the acute accent (´, typed as an apostrophe) and the Thai vowel sara am.
  ' \u0301': "'",
  '\u0e4d\u0e32': '\u0e33',
};

// Latin and Greek letters only: in other scripts a mark makes a different letter (й, が, की).
const ACCENTED_LETTERS = '[\\u00c0-\\u024f\\u0370-\\u03ff\\u1e00-\\u1fff]';
const COMBINING_ACCENTS = '[\\u0300-\\u036f]';
const FOLDABLE_PATTERN = new RegExp(
  [...Object.keys(REPLACEMENTS), ACCENTED_LETTERS, COMBINING_ACCENTS].join('|'),
  'g',
);
const COMBINING_ACCENT_PATTERN = new RegExp(COMBINING_ACCENTS, 'g');

function foldCharacter(character) {
  return (
    REPLACEMENTS[character] ?? character.normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '')
  );
}

/**
 * Folds case, width, Latin and Greek accents, quotes and dashes for comparison and search.
 * Every script and all other punctuation is preserved. A missing `text` gives `''`.
 */
export function foldText(text) {
  if (!text) {
    return '';
  }
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text.normalize('NFKC').toLowerCase().replace(FOLDABLE_PATTERN, foldCharacter);
}
