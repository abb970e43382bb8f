import { forEachInSlices } from './timeSlicing';

/**
 * An immutable map from song id to value. It is an array of small `Map` shards, and an update copies
 * only the shards that it changes, so its cost barely depends on the number of entries.
 */
const SHARD_COUNT = 2048;
const SHARDS_PER_CHECK = 32;

export const EMPTY_SHARDED_MAP = new Array(SHARD_COUNT).fill(new Map());

// Song ids vary most in their last characters. `charCodeAt` is NaN before the start of a short id.
function hashKey(key) {
  const lastIndex = key.length - 1;
  const hash =
    (key.charCodeAt(lastIndex) || 0) +
    (key.charCodeAt(lastIndex - 1) || 0) * 10 +
    (key.charCodeAt(lastIndex - 2) || 0) * 100 +
    (key.charCodeAt(lastIndex - 3) || 0) * 1000;
  return hash % SHARD_COUNT;
}

let lastKey = '';
let lastShardIndex = 0;

// One key is usually looked up several times in a row, in different maps.
function getShardIndex(key) {
  if (key !== lastKey) {
    lastShardIndex = hashKey(key);
    lastKey = key;
  }
  return lastShardIndex;
}

export function getValue(shardedMap, key) {
  return shardedMap[getShardIndex(key)].get(key);
}

export function listValues(shardedMap) {
  const values = [];
  const addValue = value => values.push(value);
  shardedMap.forEach(shard => shard.forEach(addValue));
  return values;
}

export async function forEachValueInSlices(shardedMap, visitValue) {
  const shards = shardedMap.filter(shard => shard.size > 0);
  await forEachInSlices(shards, shard => shard.forEach(visitValue), SHARDS_PER_CHECK);
}

// `new Map(shard)` allocates an array for each entry, and is several times slower on Hermes.
function copyShard(shard) {
  const copy = new Map();
  shard.forEach((value, key) => copy.set(key, value));
  return copy;
}

/** Collects updates to `shardedMap`. `finish` returns the same instance when nothing changed. */
export function createShardedMapDraft(shardedMap) {
  let shards = shardedMap;

  function getWritableShard(shardIndex) {
    if (shards === shardedMap) {
      shards = shardedMap.slice();
    }
    if (shards[shardIndex] === shardedMap[shardIndex]) {
      shards[shardIndex] = copyShard(shardedMap[shardIndex]);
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
