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
};

// NFKC splits the acute accent (´, typed as an apostrophe) and the Thai vowel sara am.
const SPLIT_ACUTE_ACCENT = ' \u0301';
const SPLIT_SARA_AM = '\u0e4d\u0e32';

// Latin and Greek letters only: in other scripts a mark makes a different letter (й, が, की).
const ACCENTED_LETTERS = '\\u00c0-\\u024f\\u0370-\\u03b0\\u03ca-\\u03ff\\u1e00-\\u1fff';
const COMBINING_ACCENTS = '\\u0300-\\u036f';
const FOLDABLE_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}${ACCENTED_LETTERS}${COMBINING_ACCENTS}]`,
  'g',
);
const COMBINING_ACCENT_PATTERN = new RegExp(`[${COMBINING_ACCENTS}]`, 'g');

const foldedCharacters = new Map(Object.entries(REPLACEMENTS));

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const baseLetter = character.normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '');
    foldedCharacters.set(character, REPLACEMENTS[baseLetter] ?? baseLetter);
  }
  return foldedCharacters.get(character);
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
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(SPLIT_ACUTE_ACCENT, "'")
    .replaceAll(SPLIT_SARA_AM, '\u0e33')
    .replace(FOLDABLE_PATTERN, foldCharacter);
}
