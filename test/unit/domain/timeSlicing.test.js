import { range } from 'lodash-es';
import { forEachInSlices } from '../../../src/domain/timeSlicing';

afterEach(() => jest.restoreAllMocks());

test('visits every item in order', async () => {
  const visitedItems = [];

  await forEachInSlices(range(1000), item => visitedItems.push(item));

  expect(visitedItems).toEqual(range(1000));
});

test('lets a timer run during a pass that exceeds the slice duration', async () => {
  let currentTime = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (currentTime += 20));
  const events = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInSlices(['first', 'second'], item => events.push(item), 1);

  expect(events).toEqual(['first', 'timer', 'second']);
});
