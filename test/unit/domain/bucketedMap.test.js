import { createBucketedMap } from '../../../src/domain/bucketedMap';

function createFilledMap(keys) {
  const map = createBucketedMap();
  keys.forEach((key, index) => map.set(key, index));
  return map;
}

test('returns the value of each key, whatever its last character', () => {
  const keys = ['', '10', '20', '21', '歌'];

  expect(keys.map(createFilledMap(keys).get)).toEqual([0, 1, 2, 3, 4]);
});

test('returns undefined for an undefined key', () => {
  expect(createFilledMap(['a']).get(undefined)).toBeUndefined();
});

test('counts the entries that remain after a delete', () => {
  const map = createFilledMap(['10', '20', '21']);

  map.delete('20');

  expect(map.countEntries()).toBe(2);
});
