import { foldText } from '../text/foldText';
import { normalizeWords } from './normalizeWords';
import { compileTerms } from './vocabulary/compileTerms';
import { PLACEHOLDER_ARTIST_TERMS } from './vocabulary/titleTerms';

// A number before "ft" makes it a unit ("10 Ft. Tall"), and "feat of" is a noun.
const FEATURING_PATTERN = /\b(?:feat(?:uring)?|(?<!(?:\d|six|ten) )ft)(?:[.:] ?| (?!of ))(?=\S)/;
const NAME_SEPARATOR_PATTERN = /&amp;|[,;&/+×、]| (?:and|x|with|vs\.?|y|e|et|und|och|og|и|ve) /;
const LEADING_ARTICLE = 'the ';
const PLACEHOLDER_PATTERN = new RegExp(`^${compileTerms(PLACEHOLDER_ARTIST_TERMS)}$`);

/** Splits `foldedText` at "feat." into `[textBefore, guestText]`; `guestText` may be `''`. */
export function splitAtFeaturing(foldedText) {
  const canMatch = foldedText.includes('feat') || foldedText.includes('ft');
  const match = canMatch ? FEATURING_PATTERN.exec(foldedText) : null;
  return match
    ? [foldedText.slice(0, match.index), foldedText.slice(match.index + match[0].length)]
    : [foldedText, ''];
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
    .split(NAME_SEPARATOR_PATTERN)
    .map(normalizeName)
    .filter(name => name !== '' && name !== 'the');
}

/** Returns `{ mainNames, guestNames }`; `mainNames` is empty when `artist` is unknown. */
export function parseArtist(artist) {
  const foldedArtist = foldText(artist).trim();
  const [mainText, guestText] = splitAtFeaturing(foldedArtist);
  const mainNames = splitNames(mainText);
  if (mainNames.length === 0) {
    // "!!!" and "The The" have no word left, and are names all the same.
    const isName = foldedArtist.length > 1;
    return { mainNames: isName ? [foldedArtist] : [], guestNames: [] };
  }
  const isPlaceholder = PLACEHOLDER_PATTERN.test(mainNames[0]);
  return { mainNames: isPlaceholder ? [] : mainNames, guestNames: splitNames(guestText) };
}
