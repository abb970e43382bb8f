import { createBucketedMap } from '../bucketedMap';
import { forEachInSlices } from '../timeSlicing';

/** The keys that identify a song or a song snapshot without its id, in order. Null never matches. */
export const MATCH_KEY_GETTERS = [
  song => song.catalogId,
  song =>
    song.title && song.durationMs !== null
      ? `${song.title}\n${song.artist}\n${song.album}\n${Math.round(song.durationMs / 1000)}`
      : null,
];

const AMBIGUOUS = Symbol('ambiguous');

/** Resolves to `{ has, getUnique }`. `getUnique(key)` is undefined when several items share `key`. */
export async function indexByKey(items, getKey) {
  const itemByKey = createBucketedMap();
  await forEachInSlices(items, item => {
    const key = getKey(item);
    if (key !== null) {
      itemByKey.set(key, itemByKey.has(key) ? AMBIGUOUS : item);
    }
  });
  return {
    has: itemByKey.has,
    getUnique(key) {
      const item = itemByKey.get(key);
      return item === AMBIGUOUS ? undefined : item;
    },
  };
}
