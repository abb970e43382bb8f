const BUCKET_COUNT = 16;

/**
 * A mutable map with string keys, spread over several `Map`s by the key's last character. One `Map`
 * of 100,000 entries rehashes in a single step of about 30 ms on Hermes, which no slice can divide.
 */
export function createBucketedMap() {
  const buckets = Array.from({ length: BUCKET_COUNT }, () => new Map());
  // Like a `Map`, it accepts any key. All but non-empty strings share the first bucket.
  const getBucket = key =>
    buckets[typeof key === 'string' && key ? key.charCodeAt(key.length - 1) % BUCKET_COUNT : 0];
  return {
    get: key => getBucket(key).get(key),
    has: key => getBucket(key).has(key),
    set: (key, value) => getBucket(key).set(key, value),
    delete: key => getBucket(key).delete(key),
    countEntries: () => buckets.reduce((count, bucket) => count + bucket.size, 0),
  };
}
