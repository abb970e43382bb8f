import { chunk } from 'lodash-es';
import { forEachInSlices, yieldIfSliceElapsed } from './timeSlicing';

const RUN_LENGTH = 1024;

async function mergeRuns([leftRun, rightRun = []], compare) {
  const merged = leftRun.concat(rightRun);
  let leftIndex = 0;
  let rightIndex = 0;
  await yieldIfSliceElapsed();
  await forEachInSlices(merged, (item, index) => {
    const takesLeft =
      rightIndex === rightRun.length ||
      (leftIndex < leftRun.length && compare(leftRun[leftIndex], rightRun[rightIndex]) <= 0);
    merged[index] = takesLeft ? leftRun[leftIndex++] : rightRun[rightIndex++];
  });
  return merged;
}

/** A merge sort that yields to the event loop. Resolves to a sorted copy of `items`. */
export async function sortInSlices(items, compare) {
  let runs = chunk(items, RUN_LENGTH);
  await forEachInSlices(runs, run => run.sort(compare), 1);
  while (runs.length > 1) {
    const mergedRuns = [];
    for (const pair of chunk(runs, 2)) {
      mergedRuns.push(await mergeRuns(pair, compare));
    }
    runs = mergedRuns;
  }
  return runs[0] ?? [];
}
