const OPENING_BRACKETS = '([{<（［【〈〔';
const CLOSING_BRACKETS = ')]}>）］】〉〕';

// A bracket, a spaced dash or bar, a tilde, or the first hyphen of "Title-Live ver.-".
const DELIMITER_PATTERN = /([()[\]{}<>（）［］【】〈〉〔〕~〜～－]|\s[-‐–—―|]+|-(?=\s|[^-]+-$))/;
const DELIMITER_CHARACTER_PATTERN = /[()[\]{}<>（）［］【】〈〉〔〕~〜～－‐–—―|-]/;

/** Splits `title` at top-level brackets and dashes: "A (B) - C" gives `['A', 'B', 'C']`. */
export function splitTitle(title) {
  if (!DELIMITER_CHARACTER_PATTERN.test(title)) {
    return [title.trim()];
  }
  const segments = [''];
  let depth = 0;
  title.split(DELIMITER_PATTERN).forEach((token, index) => {
    const isDelimiter = index % 2 === 1;
    if (isDelimiter && depth > 0 && CLOSING_BRACKETS.includes(token)) {
      depth -= 1;
    }
    if (isDelimiter && depth === 0) {
      segments.push('');
    } else {
      segments[segments.length - 1] += token;
    }
    if (isDelimiter && OPENING_BRACKETS.includes(token)) {
      depth += 1;
    }
  });
  return segments.map(segment => segment.trim()).filter(Boolean);
}
