/** Appends `value` to the array that `map` holds for `key`, and returns that array. */
export function appendToMap(map, key, value) {
  const values = map.get(key);
  if (values) {
    values.push(value);
    return values;
  }
  const newValues = [value];
  map.set(key, newValues);
  return newValues;
}

/** Memoizes a function of one string. On Hermes, lodash's `memoize` costs several times more. */
export function memoizeByString(computeValue) {
  const values = new Map();
  return text => {
    let value = values.get(text);
    if (value === undefined) {
      value = computeValue(text);
      values.set(text, value);
    }
    return value;
  };
}
