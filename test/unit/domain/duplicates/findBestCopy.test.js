import { findBestCopy } from '../../../../src/domain/duplicates/findBestCopy';

test.each([
  ['quality', { bitrateKbps: 320 }, { isLossless: true }],
  ['quality', { bitrateKbps: 128, playCount: 90 }, { bitrateKbps: 256 }],
  ['quality', { bitrateKbps: null, playCount: 90 }, { bitrateKbps: 320 }],
  ['playCount', { bitrateKbps: 256, playCount: 1 }, { bitrateKbps: null, playCount: 2 }],
  ['playCount', { bitrateKbps: null, playCount: 1 }, { bitrateKbps: 128, playCount: 2 }],
  ['playCount', { playCount: null, loved: true }, { playCount: 1 }],
  ['loved', { dateAddedAt: 1000 }, { loved: true, dateAddedAt: 2000 }],
  ['oldest', { dateAddedAt: Date.UTC(2021, 0) }, { dateAddedAt: '2020-01-01T00:00:00Z' }],
  ['oldest', { dateAddedAt: null }, { dateAddedAt: 1000 }],
])('returns reason=%s when %j loses to %j', (reason, otherFields, bestFields) => {
  const songs = [
    { id: 'a', ...otherFields },
    { id: 'b', ...bestFields },
  ];

  expect(findBestCopy(songs)).toEqual({ songId: 'b', reason });
});

test('prefers the copy in more playlists to the oldest', () => {
  const songs = [
    { id: 'a', dateAddedAt: 1000 },
    { id: 'b', dateAddedAt: 2000 },
  ];
  const getPlaylistCount = songId => ({ a: 1, b: 2 })[songId];

  expect(findBestCopy(songs, { getPlaylistCount })).toEqual({
    songId: 'b',
    reason: 'playlistCount',
  });
});

test('returns the lowest id when every criterion ties', () => {
  expect(findBestCopy([{ id: 'b' }, { id: 'a' }])).toEqual({ songId: 'a', reason: 'tie' });
});

test('throws when songs is empty', () => {
  expect(() => findBestCopy([])).toThrow('songs is empty');
});
