import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RANDOM_RANGE = 2 ** 30;

// Longer than a time slice, so that the store yields wherever it can.
const READING_DURATION_MS = 1000;

let currentTime = 0;

/** Takes over timers and randomness, so that a sequence runs the same way each time. */
export function createEventLoop() {
  const generator = xoroshiro128plus(1);
  let callbacks = [];
  global.setTimeout = callback => callbacks.push(callback);
  Date.now = () => (currentTime += READING_DURATION_MS);
  Math.random = () => unsafeUniformIntDistribution(0, RANDOM_RANGE - 1, generator) / RANDOM_RANGE;

  return {
    isIdle: () => callbacks.length === 0,
    drainMicrotasks: () => new Promise(setImmediate),
    waitForNextTurn: () => new Promise(resolve => callbacks.push(resolve)),
    runTimers() {
      const dueCallbacks = callbacks;
      callbacks = [];
      dueCallbacks.forEach(callback => callback());
    },
    dropTimers() {
      callbacks = [];
    },
  };
}
