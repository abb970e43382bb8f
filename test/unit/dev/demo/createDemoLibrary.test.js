import { format, getYear, subMonths, subYears } from 'date-fns';
import { countBy, groupBy, uniq } from 'lodash-es';
import { createDemoLibrary } from '../../../../dev/demo/createDemoLibrary';
import { findDuplicateGroups } from '../../../../src/domain/duplicates/findDuplicateGroups';

const CURRENT_TIME = new Date(2027, 0, 11, 12).getTime();
const { songs, playlists } = createDemoLibrary(CURRENT_TIME);
const librarySongs = songs.filter(song => song.inLibrary);
const formatMonth = time => format(time, 'yyyy-MM');
const songCountsByMonth = countBy(
  librarySongs.filter(song => song.dateAddedAt !== null),
  song => formatMonth(song.dateAddedAt),
);

test('returns the same library for the same currentTime', () => {
  expect(createDemoLibrary(CURRENT_TIME)).toEqual({ songs, playlists });
});

test('has 500 library songs and 12 catalog-only songs', () => {
  expect(countBy(songs, 'inLibrary')).toEqual({ true: 500, false: 12 });
});

test('gives each song its own id', () => {
  expect(uniq(songs.map(song => song.id))).toHaveLength(songs.length);
});

test('gives each song exactly the fields of Song', () => {
  const fieldLists = uniq(songs.map(song => Object.keys(song).sort().join(' ')));

  expect(fieldLists).toEqual([
    'album artist artworkUrl bitrateKbps catalogId dateAddedAt durationMs fileSizeBytes genres ' +
      'id inLibrary isLossless isrc lastPlayedAt loved playCount previewUrl releaseYear storeUrl ' +
      'title',
  ]);
});

test.each([
  ['in the middle of a month', CURRENT_TIME],
  ['at the first instant of a year', new Date(2025, 0, 1).getTime()],
])('dates nothing after a currentTime %s', (_, currentTime) => {
  const futureSongs = createDemoLibrary(currentTime).songs.filter(
    song =>
      song.dateAddedAt > currentTime ||
      song.lastPlayedAt > currentTime ||
      song.releaseYear > getYear(currentTime),
  );

  expect(futureSongs).toEqual([]);
});

test('plays no song before its dateAddedAt', () => {
  const playedSongs = songs.filter(song => song.playCount > 0);

  expect(playedSongs.filter(song => song.lastPlayedAt < song.dateAddedAt)).toEqual([]);
});

test('spreads the songs over 30 months', () => {
  expect(Object.keys(songCountsByMonth)).toHaveLength(30);
});

test('fills the three most recent full months with 31, 27 and 24 songs', () => {
  const months = [1, 2, 3].map(monthAge => formatMonth(subMonths(CURRENT_TIME, monthAge)));

  expect(months.map(month => songCountsByMonth[month])).toEqual([31, 27, 24]);
});

test('lists any three consecutive library songs from different albums', () => {
  const albums = librarySongs.map(song => song.album);

  expect(albums.filter((album, i) => albums.slice(i + 1, i + 3).includes(album))).toEqual([]);
});

test('leaves about 25% of the library never played', () => {
  expect(librarySongs.filter(song => song.playCount === 0).length / 500).toBeCloseTo(0.25, 1);
});

test('leaves about 20% of the library last played over a year ago', () => {
  const threshold = subYears(CURRENT_TIME, 1).getTime();
  const forgottenSongs = songs.filter(song => song.playCount > 0 && song.lastPlayedAt < threshold);

  expect(forgottenSongs.length / 500).toBeCloseTo(0.2, 1);
});

test('repeats titles only in eight pairs and one group of three', () => {
  const groups = Object.values(groupBy(songs, 'title')).filter(group => group.length > 1);

  expect(countBy(groups, 'length')).toEqual({ 2: 8, 3: 1 });
});

test('puts catalog-only songs in playlists', () => {
  const playlistSongIds = playlists.flatMap(playlist => playlist.songIds);

  expect(songs.some(song => !song.inLibrary && playlistSongIds.includes(song.id))).toBe(true);
});

test('repeats a song in one playlist', () => {
  expect(playlists.filter(({ songIds }) => uniq(songIds).length < songIds.length)).toHaveLength(1);
});

test('contains 9 identical and 5 alternate duplicate groups', async () => {
  const groups = await findDuplicateGroups(librarySongs);

  expect(countBy(groups, 'matchKind')).toEqual({ identical: 9, alternate: 5 });
});
