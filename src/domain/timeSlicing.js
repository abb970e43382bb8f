const SLICE_DURATION_MS = 16;

// Reading the clock for every item would cost more than the work on the item.
const DEFAULT_CHECK_INTERVAL = 256;

export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

let sliceStartedAt = 0;

/**
 * Yields once the current slice has run for `SLICE_DURATION_MS`. All passes share one slice, so
 * consecutive short passes cannot add up to one long task.
 */
export async function yieldIfSliceElapsed() {
  if (Date.now() - sliceStartedAt >= SLICE_DURATION_MS) {
    await yieldToEventLoop();
    sliceStartedAt = Date.now();
  }
}

/**
 * Calls `visitItem(item, index)` for each of `items` without blocking the JavaScript thread.
 * Pass a lower `checkInterval` when one item takes longer than about 0.05 ms.
 */
export async function forEachInSlices(items, visitItem, checkInterval = DEFAULT_CHECK_INTERVAL) {
  for (let startIndex = 0; startIndex < items.length; startIndex += checkInterval) {
    if (startIndex > 0) {
      await yieldIfSliceElapsed();
    }
    visitRange(items, visitItem, startIndex, Math.min(items.length, startIndex + checkInterval));
  }
}

// A loop inside an async function compiles to a slow state machine on Hermes.
function visitRange(items, visitItem, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 1) {
    visitItem(items[index], index);
  }
}
