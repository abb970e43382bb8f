/**
 * An immutable map from song id to value. It is an array of small `Map` shards, and an update copies
 * only the shards that it changes, so its cost barely depends on the number of entries.
 */
const SHARD_COUNT = 512;

export const EMPTY_SHARDED_MAP = new Array(SHARD_COUNT).fill(new Map());

// Song ids vary most in their last characters. `charCodeAt` is NaN before the start of a short id.
function getShardIndex(key) {
  const lastIndex = key.length - 1;
  const hash =
    (key.charCodeAt(lastIndex) || 0) +
    (key.charCodeAt(lastIndex - 1) || 0) * 10 +
    (key.charCodeAt(lastIndex - 2) || 0) * 100;
  return hash % SHARD_COUNT;
}

export function getValue(shardedMap, key) {
  return shardedMap[getShardIndex(key)].get(key);
}

export function listValues(shardedMap) {
  const values = [];
  shardedMap.forEach(shard => shard.forEach(value => values.push(value)));
  return values;
}

/** Collects updates to `shardedMap`. `finish` returns the same instance when nothing changed. */
export function createShardedMapDraft(shardedMap) {
  let shards = shardedMap;

  function getWritableShard(shardIndex) {
    if (shards === shardedMap) {
      shards = shardedMap.slice();
    }
    if (shards[shardIndex] === shardedMap[shardIndex]) {
      shards[shardIndex] = new Map(shardedMap[shardIndex]);
    }
    return shards[shardIndex];
  }

  return {
    setValue(key, value) {
      getWritableShard(getShardIndex(key)).set(key, value);
    },
    /** Returns the removed value, if there was one. */
    removeValue(key) {
      const shardIndex = getShardIndex(key);
      const value = shards[shardIndex].get(key);
      if (value !== undefined) {
        getWritableShard(shardIndex).delete(key);
      }
      return value;
    },
    finish: () => shards,
  };
}
