import { forEachInSlices } from '../timeSlicing';

const SHARDS_PER_CHECK = 4;

/** Visits each value of `shardedMap` without blocking the thread or copying the values to a list. */
export function forEachValueInSlices(shardedMap, visitValue) {
  return forEachInSlices(shardedMap, shard => shard.forEach(visitValue), SHARDS_PER_CHECK);
}
