import { attempt, cloneDeep, isError, isObject, range, set } from 'lodash-es';

const TRUNCATION_COUNT = 8;

function listPaths(value) {
  return isObject(value)
    ? Object.keys(value).flatMap(name => [
        [name],
        ...listPaths(value[name]).map(path => [name, ...path]),
      ])
    : [];
}

function listTruncations(text) {
  const evenLengths = range(0, text.length, text.length / TRUNCATION_COUNT).map(Math.floor);
  const lineEndLengths = Array.from(text.matchAll(/\n/g)).flatMap(({ index }) => [
    index,
    index + 1,
  ]);
  return [...new Set([...evenLengths, ...lineEndLengths])].map(length => text.slice(0, length));
}

/** Replaces each field in turn with a value of another type. The journal has a JSON text per line. */
function listWrongTypes(text) {
  const lines = text.split('\n');
  return lines.flatMap((line, lineIndex) => {
    const value = attempt(JSON.parse, line);
    return (isError(value) ? [] : listPaths(value)).map(path => {
      const wrongLine = JSON.stringify(set(cloneDeep(value), path, [{ wrong: [] }]));
      return lines.with(lineIndex, wrongLine).join('\n');
    });
  });
}

/** Each function returns the damaged versions of a stored text. */
export const CORRUPTIONS = {
  truncated: listTruncations,
  garbage: () => ['\u0000\ufffd}{ ]', '\n\n'],
  'JSON of another shape': () => ['null', '[]', '{}', '"text"', '{"usage":7}', '{"settings":[]}'],
  'JSON with a field of the wrong type': listWrongTypes,
};
