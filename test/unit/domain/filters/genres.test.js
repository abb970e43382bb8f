import { getGenreKey, UNKNOWN_GENRE_KEY } from '../../../../src/domain/filters/genres';

test.each([
  ['Hip Hop/Rap', 'Hip-Hop/Rap'],
  ['R&B/Soul', 'r & b soul'],
  ['Électronique', ' electronique '],
  ['Ｊ－Ｐｏｐ', 'J-Pop'],
  ['ヒップホップ／ラップ', 'ヒップホップ・ラップ'],
])('gives %s and %s the same key', (left, right) => {
  expect(getGenreKey(left)).toBe(getGenreKey(right));
});

test('gives different genres in a non-Latin script different keys', () => {
  expect(getGenreKey('ロック')).not.toBe(getGenreKey('ポップ'));
});

test.each(['', '  ', '-'])('treats "%s" as the unknown genre', name => {
  expect(getGenreKey(name)).toBe(UNKNOWN_GENRE_KEY);
});
