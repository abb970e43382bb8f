import { forEachInSlices, yieldIfSliceElapsed } from '../timeSlicing';

// One sort of 50,000 groups would block the JavaScript thread for over 100 ms.
const RUN_LENGTH = 2048;

const compareIds = (left, right) => (left.id < right.id ? -1 : 1);

/** Resolves to `groups` in order of id, by a merge sort that yields to the event loop. */
export async function sortGroups(groups) {
  if (groups.length <= RUN_LENGTH) {
    return groups.slice().sort(compareIds);
  }
  const middleIndex = Math.floor(groups.length / 2);
  const left = await sortGroups(groups.slice(0, middleIndex));
  await yieldIfSliceElapsed();
  const right = await sortGroups(groups.slice(middleIndex));

  const merged = [];
  let leftIndex = 0;
  let rightIndex = 0;
  await forEachInSlices(groups, () => {
    const isLeftNext =
      rightIndex === right.length ||
      (leftIndex < left.length && left[leftIndex].id < right[rightIndex].id);
    merged.push(isLeftNext ? left[leftIndex++] : right[rightIndex++]);
  });
  return merged;
}
