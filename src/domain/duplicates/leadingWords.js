import { foldText } from '../text/foldText';
import { memoizeByString } from './collections';
import { normalizeWords } from './normalizeWords';

// Two unaccented words that `parseTitle` does not rewrite, as it does "feat", "n" and "Pt".
const PLAIN_WORDS_PATTERN = /^(?!part|pt)[a-z]+ (?!feat|ft|n\b|part|pt)([a-z]+)(?: |$)/i;

function startsWithCjk(text) {
  return text >= '\u3040' && text < '\ud800';
}

function getFirstToken(text) {
  if (startsWithCjk(text)) {
    // The second character may be a combining dakuten.
    return text.slice(0, 2);
  }
  const spaceIndex = text.indexOf(' ');
  return spaceIndex === -1 ? text : text.slice(0, spaceIndex);
}

// In Chinese, Japanese and Korean, where spacing varies, the first character serves as the word.
function getFirstWord(text) {
  const words = normalizeWords(foldText(text));
  return startsWithCjk(words) ? words[0] : getFirstToken(words);
}

/** Returns `getValue(title)`, which calls `createValue` once for each normalized first word. */
export function memoizeByFirstWord(createValue) {
  const getWordValue = memoizeByString(createValue);
  const getTokenValue = memoizeByString(token => {
    const word = getFirstWord(token);
    return word === '' ? null : getWordValue(word);
  });
  return title => getTokenValue(getFirstToken(title)) ?? getWordValue(getFirstWord(title));
}

/** Returns the second word of the base title, or `null` when only a full parse can tell. */
export function findSecondWord(title) {
  return PLAIN_WORDS_PATTERN.exec(title)?.[1].toLowerCase() ?? null;
}
