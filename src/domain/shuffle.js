import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { forEachInSlices } from './timeSlicing';

const SEED_RANGE = 2 ** 31;

export function createShuffleSeed() {
  return Math.floor(Math.random() * SEED_RANGE);
}

/** Returns a Fisher–Yates permutation of `items` that depends only on `shuffleSeed`. */
export async function shuffleWithSeed(items, shuffleSeed) {
  const generator = xoroshiro128plus(shuffleSeed);
  const order = new Array(items.length);
  await forEachInSlices(items, (item, index) => {
    const swapIndex = unsafeUniformIntDistribution(0, index, generator);
    order[index] = order[swapIndex];
    order[swapIndex] = item;
  });
  return order;
}

/** Shuffles distinct `items` with a new seed. With two or more, the first item always changes. */
export async function createShuffledOrder(items) {
  const shuffleSeed = createShuffleSeed();
  const order = await shuffleWithSeed(items, shuffleSeed);
  const looksUnchanged = items.length > 1 && order[0] === items[0];
  return looksUnchanged ? createShuffledOrder(items) : { order, shuffleSeed };
}
