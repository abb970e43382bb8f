import { range } from 'lodash-es';
import { forEachInSlices } from './timeSlicing';

const CHUNK_SIZE = 2048;

/** Filters chunk by chunk, because on Hermes the native `filter` is twice as fast as `push`. */
export async function filterInSlices(items, isMatch) {
  const matchesByChunk = [];
  await forEachInSlices(
    range(0, items.length, CHUNK_SIZE),
    start => matchesByChunk.push(items.slice(start, start + CHUNK_SIZE).filter(isMatch)),
    1,
  );
  return [].concat(...matchesByChunk);
}
