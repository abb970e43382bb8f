// A timer can wait for the next frame. A slice that overran its 16.7 ms frame would idle for another.
const SLICE_DURATION_MS = 12;

// Reading the clock for every item would cost more than the work on the item.
const DEFAULT_CHECK_INTERVAL = 256;

// One plain pass over this many items takes about 5 ms on Hermes.
const LONG_STEP_ITEM_COUNT = 20000;

export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

let sliceStartedAt = 0;

const hasSliceElapsed = () => Date.now() - sliceStartedAt >= SLICE_DURATION_MS;

async function startNextSlice() {
  await yieldToEventLoop();
  sliceStartedAt = Date.now();
}

/**
 * Yields once the current slice has run for `SLICE_DURATION_MS`. All passes share one slice, so
 * consecutive short passes cannot add up to one long task.
 */
export async function yieldIfSliceElapsed() {
  if (hasSliceElapsed()) {
    await startNextSlice();
  }
}

/** Gives a step over `itemCount` items that cannot be sliced a task of its own, if it is long. */
export async function yieldBeforeLongStep(itemCount) {
  if (itemCount > LONG_STEP_ITEM_COUNT) {
    await startNextSlice();
  }
}

/**
 * Calls `visitItem(item, index)` for each of `items` without blocking the JavaScript thread.
 * Pass a lower `checkInterval` when one item takes longer than about 0.05 ms.
 */
export async function forEachInSlices(items, visitItem, checkInterval = DEFAULT_CHECK_INTERVAL) {
  let index = visitSlice(items, visitItem, 0, checkInterval);
  while (index < items.length) {
    await startNextSlice();
    index = visitSlice(items, visitItem, index, checkInterval);
  }
}

// Returns the next index. A loop inside an async function compiles to slower code on Hermes.
function visitSlice(items, visitItem, startIndex, checkInterval) {
  let index = startIndex;
  do {
    const endIndex = Math.min(items.length, index + checkInterval);
    for (; index < endIndex; index += 1) {
      visitItem(items[index], index);
    }
  } while (index < items.length && !hasSliceElapsed());
  return index;
}
