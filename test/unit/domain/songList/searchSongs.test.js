import { searchSongs } from '../../../../src/domain/songList/searchSongs';
import { createSong } from '../../../support/createSong';

const SONGS = [
  { title: 'Déjà Vu', artist: 'Zoé Marais', album: 'Birthday' },
  { title: 'Don’t Go', artist: 'K.L.O.', album: 'Green' },
  { title: 'Тихий берег', artist: 'Маяк', album: '' },
  { title: '窓際の約束', artist: 'ＬＡＮＴＥＲＮ', album: 'The Book (Live)' },
].map((fields, index) => createSong(`s${index}`, fields));

const SONG_INDEXES = [0, 1, 2, 3];

const runSearch = query => searchSongs({ songs: SONGS, songIndexes: SONG_INDEXES, query });

test.each([
  ['a title without its accents', 'DEJA', [0]],
  ['an album', 'green', [1]],
  ['words from two fields in any order', 'zoe vu', [0]],
  ['text without apostrophes and full stops', 'dont klo', [1]],
  ['Cyrillic in another case', 'МАЯК', [2]],
  ['part of a Japanese title', '約束', [3]],
  ['full-width letters', 'lantern', [3]],
  ['a regular expression character literally', '(live', [3]],
  ['every song for a blank query', '  ', [0, 1, 2, 3]],
  ['nothing when one word is missing', 'deja green', []],
])('finds %s', async (description, query, expectedIndexes) => {
  expect(await runSearch(query)).toEqual(expectedIndexes);
});

test('widens the result again when a character is deleted', async () => {
  await runSearch('do');

  expect(await runSearch('d')).toEqual([0, 1]);
});
