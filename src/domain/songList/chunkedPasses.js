import { range } from 'lodash-es';
import { forEachInSlices } from '../timeSlicing';

const CHUNK_SIZE = 2048;

/** For passes so cheap per item that a callback for each would be most of their cost on Hermes. */
export function forEachChunkInSlices(items, visitChunk) {
  return forEachInSlices(
    range(0, items.length, CHUNK_SIZE),
    startIndex => visitChunk(items.slice(startIndex, startIndex + CHUNK_SIZE)),
    1,
  );
}

export async function filterInSlices(items, isMatch) {
  const matchesByChunk = [];
  await forEachChunkInSlices(items, part => matchesByChunk.push(part.filter(isMatch)));
  return [].concat(...matchesByChunk);
}
