import { range, sortBy } from 'lodash-es';
import { orderSongs, reshuffleSongList } from '../../../../src/domain/songList/songOrder';
import { createSong, createSongs } from '../../../support/createSong';

function orderByFields(songFields, key, direction) {
  const songs = songFields.map((fields, index) => createSong(`s${index}`, fields));
  return orderSongs({ songs, songIndexes: range(songs.length), order: { key, direction } });
}

test('orders titles without regard to case and accents', async () => {
  const songs = ['Zebra', 'École', 'apple'].map(title => ({ title }));

  expect(await orderByFields(songs, 'title', 'asc')).toEqual([2, 1, 0]);
});

test.each([
  ['asc', [2, 1, 0]],
  ['desc', [1, 2, 0]],
])('puts an unknown play count last when direction is %s', async (direction, expectedIndexes) => {
  const songs = [null, 9, 0].map(playCount => ({ playCount }));

  expect(await orderByFields(songs, 'plays', direction)).toEqual(expectedIndexes);
});

test('puts a never-played song before the earliest play', async () => {
  const songs = [{ lastPlayedAt: 1000 }, { lastPlayedAt: null, playCount: 0 }];

  expect(await orderByFields(songs, 'lastPlayed', 'asc')).toEqual([1, 0]);
});

test('orders by the estimated size when fileSizeBytes is null', async () => {
  const songs = [{ fileSizeBytes: 8000000 }, { fileSizeBytes: null, durationMs: 600000 }];

  expect(await orderByFields(songs, 'size', 'desc')).toEqual([1, 0]);
});

test('keeps equal songs in source order when direction is desc', async () => {
  expect(await orderByFields([{}, {}, {}], 'added', 'desc')).toEqual([0, 1, 2]);
});

test('keeps every song exactly once in a random order', async () => {
  const order = { key: 'random', shuffleSeed: 7 };

  const songIndexes = await orderSongs({ songs: createSongs(50), songIndexes: range(50), order });

  expect(sortBy(songIndexes)).toEqual(range(50));
});

test('swaps the only two visible songs of a larger source on every reshuffle', async () => {
  const songs = createSongs(30);
  const sourceIndexes = range(30);

  for (let attempt = 0; attempt < 20; attempt += 1) {
    const order = await reshuffleSongList({ songs, sourceIndexes, songIndexes: [4, 9] });
    const shuffledIndexes = await orderSongs({ songs, songIndexes: sourceIndexes, order });

    expect(shuffledIndexes.filter(index => index === 4 || index === 9)).toEqual([9, 4]);
  }
});
