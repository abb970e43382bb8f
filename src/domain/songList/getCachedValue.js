const entriesByOwner = new WeakMap();

/**
 * Returns `computeValue()`, cached under `name` for as long as the `owner` object lives. Only the
 * value of the latest `version` is retained.
 */
export function getCachedValue({ owner, name, version }, computeValue) {
  if (!entriesByOwner.has(owner)) {
    entriesByOwner.set(owner, new Map());
  }
  const entries = entriesByOwner.get(owner);
  if (!entries.has(name) || entries.get(name).version !== version) {
    entries.set(name, { version, value: computeValue() });
  }
  return entries.get(name).value;
}
