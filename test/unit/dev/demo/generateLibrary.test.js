import { format } from 'date-fns';
import { countBy, uniq } from 'lodash-es';
import { VERSION_TAGS } from '../../../../dev/demo/data/vocabulary';
import { generateLibrary } from '../../../../dev/demo/generateLibrary';

const SONG_COUNT = 10000;
const currentTime = new Date(2027, 0, 11).getTime();
const { songs, playlists } = generateLibrary({ songCount: SONG_COUNT, seed: 1, currentTime });
const getShare = predicate => songs.filter(predicate).length / SONG_COUNT;
const generateSmallLibrary = seed => generateLibrary({ songCount: 100, seed, currentTime });
const monthSongCounts = Object.values(
  countBy(
    songs.filter(song => song.dateAddedAt !== null),
    song => format(song.dateAddedAt, 'yyyy-MM'),
  ),
);

test('returns the same library for the same seed', () => {
  expect(generateSmallLibrary(1)).toEqual(generateSmallLibrary(1));
});

test('returns another library for another seed', () => {
  expect(generateSmallLibrary(1)).not.toEqual(generateSmallLibrary(2));
});

test('returns songCount songs with unique 19-digit ids', () => {
  expect(uniq(songs.map(song => song.id)).filter(id => /^\d{19}$/.test(id))).toHaveLength(
    SONG_COUNT,
  );
});

test('dates nothing after currentTime', () => {
  expect(getShare(song => Math.max(song.dateAddedAt, song.lastPlayedAt) > currentTime)).toBe(0);
});

test('spreads the songs over 200 months', () => {
  expect(monthSongCounts).toHaveLength(200);
});

test('puts about 40% of the songs in one month', () => {
  expect(Math.max(...monthSongCounts) / SONG_COUNT).toBeCloseTo(0.4, 1);
});

test('gives about 20% of the titles a version tag', () => {
  expect(getShare(song => VERSION_TAGS.some(tag => song.title.endsWith(tag)))).toBeCloseTo(0.2, 1);
});

test('gives about 15% of the titles non-ASCII characters', () => {
  expect(getShare(song => /[^ -~]/.test(song.title))).toBeCloseTo(0.15, 1);
});

test('makes about 2% of the songs identical copies', () => {
  const recordings = uniq(songs.map(song => [song.title, song.artist, song.durationMs].join()));

  expect(1 - recordings.length / SONG_COUNT).toBeCloseTo(0.02);
});

test('fills playlists with ids of generated songs', () => {
  const songIds = new Set(songs.map(song => song.id));

  expect(uniq(playlists.flatMap(playlist => playlist.songIds.map(id => songIds.has(id))))).toEqual([
    true,
  ]);
});
