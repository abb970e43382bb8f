const OPENING_BRACKETS = '([{<（［【〈〔';
const CLOSING_BRACKETS = ')]}>）］】〉〕';

// A bracket, a spaced dash or bar, a tilde, or the first hyphen of "Title-Live ver.-".
const DELIMITER_PATTERN = /[()[\]{}<>（）［］【】〈〉〔〕~〜～－]|\s[-‐–—―|]+|-(?=\s|[^-]+-$)/g;
const DELIMITER_CHARACTER_PATTERN = /[()[\]{}<>（）［］【】〈〉〔〕~〜～－‐–—―|-]/;

/** Splits `title` after its first segment: "A (B) - C" gives the segment "A" and "(B) - C". */
export function splitFirstSegment(title) {
  const characterIndex = title.search(DELIMITER_CHARACTER_PATTERN);
  if (characterIndex === -1) {
    return { segment: title.trim(), suffix: '' };
  }
  let startIndex = 0;
  let depth = 0;
  // A delimiter may begin with the space before that character.
  DELIMITER_PATTERN.lastIndex = Math.max(0, characterIndex - 1);
  for (let match = DELIMITER_PATTERN.exec(title); match; match = DELIMITER_PATTERN.exec(title)) {
    const delimiter = match[0];
    if (depth > 0 && CLOSING_BRACKETS.includes(delimiter)) {
      depth -= 1;
    }
    if (depth === 0) {
      const segment = title.slice(startIndex, match.index).trim();
      if (segment !== '') {
        return { segment, suffix: title.slice(match.index) };
      }
      startIndex = match.index + delimiter.length;
    }
    if (OPENING_BRACKETS.includes(delimiter)) {
      depth += 1;
    }
  }
  return { segment: title.slice(startIndex).trim(), suffix: '' };
}

/** Splits `text` at top-level brackets and dashes: "(B) - C" gives `['B', 'C']`. */
export function splitSegments(text) {
  const segments = [];
  let { segment, suffix } = splitFirstSegment(text);
  while (segment !== '') {
    segments.push(segment);
    ({ segment, suffix } = splitFirstSegment(suffix));
  }
  return segments;
}
