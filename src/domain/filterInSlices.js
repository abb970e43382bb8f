import { forEachInSlices } from './timeSlicing';

export async function filterInSlices(items, isIncluded) {
  const includedItems = [];
  await forEachInSlices(items, item => isIncluded(item) && includedItems.push(item));
  return includedItems;
}
