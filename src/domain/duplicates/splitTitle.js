const OPENING_BRACKETS = '([{<（［【〈〔';
const CLOSING_BRACKETS = ')]}>）］】〉〕';

// A bracket, a spaced dash or bar, a tilde, or the first hyphen of "Title-Live ver.-".
const DELIMITER_PATTERN = /[()[\]{}<>（）［］【】〈〉〔〕~〜～－]|\s[-‐–—―|]+|-(?=\s|[^-]+-$)/g;
const NON_WORD_PATTERN = /[^\w ]/;

/** Splits `title` at top-level brackets and dashes: "A (B) - C" gives `['A', 'B', 'C']`. */
export function splitTitle(title) {
  if (!NON_WORD_PATTERN.test(title)) {
    return [title.trim()];
  }
  const segments = [];
  let startIndex = 0;
  let depth = 0;
  // On Hermes, `split` with a regular expression costs several times more than this loop.
  for (let match = DELIMITER_PATTERN.exec(title); match; match = DELIMITER_PATTERN.exec(title)) {
    const delimiter = match[0];
    if (depth > 0 && CLOSING_BRACKETS.includes(delimiter)) {
      depth -= 1;
    }
    if (depth === 0) {
      segments.push(title.slice(startIndex, match.index));
      startIndex = match.index + delimiter.length;
    }
    if (OPENING_BRACKETS.includes(delimiter)) {
      depth += 1;
    }
  }
  segments.push(title.slice(startIndex));
  return segments.map(segment => segment.trim()).filter(Boolean);
}
