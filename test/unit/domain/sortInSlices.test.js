import { range, sortBy } from 'lodash-es';
import { sortInSlices } from '../../../src/domain/sortInSlices';

test.each([0, 1, 1024, 5000])('sorts %i items', async itemCount => {
  const items = range(itemCount).map(index => (index * 7919) % 1009);

  expect(await sortInSlices(items, (left, right) => left - right)).toEqual(sortBy(items));
});
