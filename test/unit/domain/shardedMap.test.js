import { range } from 'lodash-es';
import {
  createShardedMapDraft,
  EMPTY_SHARDED_MAP,
  forEachValueInSlices,
  getValue,
} from '../../../src/domain/shardedMap';

function addValues(shardedMap, values) {
  const draft = createShardedMapDraft(shardedMap);
  values.forEach(value => draft.setValue(String(value), value));
  return draft.finish();
}

test('leaves the original map unchanged when a draft updates a shard', () => {
  const originalMap = addValues(EMPTY_SHARDED_MAP, [10001]);

  addValues(originalMap, [20001]);

  expect(getValue(originalMap, '20001')).toBeUndefined();
});

test('retains the other values of an updated shard', () => {
  const updatedMap = addValues(addValues(EMPTY_SHARDED_MAP, [10001]), [20001]);

  expect(getValue(updatedMap, '10001')).toBe(10001);
});

test('visits each value once', async () => {
  const values = range(5000);
  const visitedValues = [];

  await forEachValueInSlices(addValues(EMPTY_SHARDED_MAP, values), value =>
    visitedValues.push(value),
  );

  expect(visitedValues.sort((left, right) => left - right)).toEqual(values);
});
