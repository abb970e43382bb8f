import { parseLibrary, readLibraryFile } from '../../../../dev/libraryFile/readLibraryFile.mjs';

function parseJson(value) {
  return parseLibrary(Buffer.from(JSON.stringify(value)));
}

function parseSong(fields) {
  return parseJson({ songs: [{ id: 'a', title: 'Harbour', ...fields }] }).songs[0];
}

test.each([
  ['2024-05-31T18:00:00Z', Date.UTC(2024, 4, 31, 18)],
  ['2024-05-31T20:00:00.500+02:00', Date.UTC(2024, 4, 31, 18, 0, 0, 500)],
  ['2024-05-01', new Date(2024, 4, 1).getTime()],
  [1717178400000, 1717178400000],
  ['', null],
])('converts dateAddedAt=%j to epoch milliseconds or null', (dateAddedAt, expectedTime) => {
  expect(parseSong({ dateAddedAt }).dateAddedAt).toBe(expectedTime);
});

test.each(['01/02/2024', '2024-02-30', '2024-05-31 18:00 PST', 1717178400])(
  'rejects the ambiguous or invalid dateAddedAt=%j',
  dateAddedAt => {
    expect(() => parseSong({ dateAddedAt })).toThrow(
      'field dateAddedAt: expected an ISO 8601 date',
    );
  },
);

test('fills absent fields with their unknown values', () => {
  expect(parseSong({ artist: null })).toMatchObject({
    inLibrary: true,
    artist: '',
    genres: [],
    playCount: null,
  });
});

test('converts integer ids to strings in songs and playlists', () => {
  const { songs, playlists } = parseJson({
    songs: [{ id: 7 }],
    playlists: [{ id: 1, name: 'Mix', songIds: [7] }],
  });

  expect([songs[0].id, playlists[0].songIds[0]]).toEqual(['7', '7']);
});

test('converts a string of digits to a number', () => {
  expect(parseSong({ playCount: '12' }).playCount).toBe(12);
});

test('reads a field name in another casing convention', () => {
  expect(parseSong({ play_count: 3 }).playCount).toBe(3);
});

test('ignores a byte order mark', () => {
  expect(parseLibrary(Buffer.from('\uFEFF{"songs":[]}'))).toEqual({ songs: [], playlists: [] });
});

test('rejects bytes that are not UTF-8', () => {
  const bytes = Buffer.from('{"songs":[{"id":"a","title":"Café"}]}', 'latin1');

  expect(() => parseLibrary(bytes)).toThrow('not valid for encoding utf-8');
});

test('names the row and field of an invalid value', () => {
  const songs = [{ id: 'a' }, { id: 'b', playCount: -1 }];

  expect(() => parseJson({ songs })).toThrow(
    'songs, row 2, field playCount: expected a number of 0 or more',
  );
});

test('names both rows of a duplicate id', () => {
  const songs = [{ id: 'a' }, { id: 'b' }, { id: 'a' }];

  expect(() => parseJson({ songs })).toThrow('songs, row 3, field id: duplicates the id of row 1');
});

test('rejects an object without songs', () => {
  expect(() => parseJson({ tracks: [] })).toThrow('songs: expected an array');
});

test('names the path of a missing file', () => {
  expect(() => readLibraryFile('missing.json')).toThrow('library file missing.json: ENOENT');
});
