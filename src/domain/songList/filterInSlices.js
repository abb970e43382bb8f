import { forEachInSlices } from '../timeSlicing';

export async function filterInSlices(items, isMatch) {
  const matches = [];
  await forEachInSlices(items, item => {
    if (isMatch(item)) {
      matches.push(item);
    }
  });
  return matches;
}
