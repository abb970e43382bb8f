import { findLastCopySongIds } from '../../../../src/domain/duplicates/findLastCopySongIds';
import { createSong } from './detectorFixtures';

const SONGS = [
  createSong('a'),
  createSong('b'),
  createSong('c'),
  createSong('live', { title: 'Night Road (Live)' }),
];

test('returns every pending copy when all copies are pending', async () => {
  expect(await findLastCopySongIds(SONGS, ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
});

test('returns the pending copy when the others are committed', async () => {
  expect(await findLastCopySongIds(SONGS, ['c'], ['a', 'b'])).toEqual(['c']);
});

test('returns nothing when a copy remains', async () => {
  expect(await findLastCopySongIds(SONGS, ['a', 'b'])).toEqual([]);
});

test('returns nothing for a song without an identical copy', async () => {
  expect(await findLastCopySongIds(SONGS, ['live'], ['a', 'b', 'c'])).toEqual([]);
});
