// Predicates that check the shape of stored data.
export const isText = value => typeof value === 'string';
export const isFlag = value => typeof value === 'boolean';
export const isCount = value => Number.isInteger(value) && value >= 0;

export const isNullableText = value => value === null || typeof value === 'string';
export const isNullableNumber = value => value === null || typeof value === 'number';
export const isTextList = value => Array.isArray(value) && value.every(isText);

export const isListOf = isItem => value => Array.isArray(value) && value.every(isItem);

export const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isDictionaryOf = isItem => value =>
  isObject(value) && Object.values(value).every(isItem);

/** Accepts an object in which each field of `checks` is either absent or passes its check. */
export const hasOptionalFields = checks => value =>
  isObject(value) &&
  Object.keys(checks).every(name => value[name] === undefined || checks[name](value[name]));

/** Accepts an object in which each field of `checks` passes its check. */
export const hasFields = checks => value =>
  isObject(value) && Object.keys(checks).every(name => checks[name](value[name]));
