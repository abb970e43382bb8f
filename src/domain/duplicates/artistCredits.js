import { foldText } from '../text/foldText';
import { normalizeWords } from './normalizeWords';
import { compileTerms } from './vocabulary/compileTerms';
import { PLACEHOLDER_ARTIST_TERMS } from './vocabulary/titleTerms';

// A number before "ft" makes it a unit ("10 Ft. Tall"), and "feat of" is a noun.
const FEATURING_PATTERN = /\b(?:feat(?:uring)?|(?<!(?:\d|six|ten) )ft)(?:[.:] ?| (?!of ))(?=\S)/;
const NAME_SEPARATOR_PATTERN = /&amp;|[,;&/+×、]| (?:and|x|with|vs\.?|y|e|et|und|och|og|и|ve) /g;
const LEADING_ARTICLE = 'the ';
const PLACEHOLDER_PATTERN = new RegExp(`^${compileTerms(PLACEHOLDER_ARTIST_TERMS)}$`);

/** Splits `foldedText` at "feat." into `{ text, guestText }`; `guestText` may be `''`. */
export function splitAtFeaturing(foldedText) {
  const canMatch = foldedText.includes('feat') || foldedText.includes('ft');
  const match = canMatch ? FEATURING_PATTERN.exec(foldedText) : null;
  return match
    ? {
        text: foldedText.slice(0, match.index),
        guestText: foldedText.slice(match.index + match[0].length),
      }
    : { text: foldedText, guestText: '' };
}

function normalizeName(foldedName) {
  const words = normalizeWords(foldedName);
  return words.startsWith(LEADING_ARTICLE) ? words.slice(LEADING_ARTICLE.length) : words;
}

/** Returns the normalized names in a list such as "a, b & c". */
export function splitNames(foldedText) {
  if (foldedText === '') {
    return [];
  }
  return foldedText
    .replace(NAME_SEPARATOR_PATTERN, ',')
    .split(',')
    .map(normalizeName)
    .filter(name => name !== '' && name !== 'the');
}

/** Returns `{ mainNames, guestNames }`; `mainNames` is empty when `artist` is unknown. */
export function parseArtist(artist) {
  const foldedArtist = foldText(artist).trim();
  const { text, guestText } = splitAtFeaturing(foldedArtist);
  const mainNames = splitNames(text);
  if (mainNames.length === 0) {
    // "!!!" and "The The" have no word left, and are names all the same.
    const isName = foldedArtist.length > 1;
    return { mainNames: isName ? [foldedArtist] : [], guestNames: [] };
  }
  const isPlaceholder = PLACEHOLDER_PATTERN.test(mainNames[0]);
  return { mainNames: isPlaceholder ? [] : mainNames, guestNames: splitNames(guestText) };
}
