import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_STEP_COUNT = 2 ** 24;

/** Returns random-value functions whose sequence depends only on `seed`. */
export function createSeededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Without the jump, adjacent seeds start with nearly equal values.
  generator.unsafeJump();

  // eslint-disable-next-line no-bitwise
  const getFraction = () => (generator.unsafeNext() >>> 8) / FRACTION_STEP_COUNT;
  const getInteger = (minimum, maximum) =>
    unsafeUniformIntDistribution(minimum, maximum, generator);

  return {
    getFraction,
    getInteger,
    getBoolean: probability => getFraction() < probability,
    pickItem: items => items[Math.floor(getFraction() * items.length)],
    /** Like `pickItem`, with a long-tailed preference for low indexes. */
    pickSkewedItem: items => items[Math.floor(getFraction() ** 3 * items.length)],
  };
}
