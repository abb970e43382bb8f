import { foldText } from '../../../../src/domain/text/foldText';

test.each([
  ['ASCII case', 'Night ROAD (Live)', 'night road (live)'],
  ['Latin accents', 'Canción Über Tiếng', 'cancion uber tieng'],
  ['decomposed accents', 'Cafe\u0301', 'cafe'],
  ['letters without a decomposition', 'Straße Søvn Łódź Æther', 'strasse sovn lodz aether'],
  ['Turkish dotted and dotless i', 'İkİ Işık', 'iki isik'],
  ['Greek tonos and final sigma', 'Δρόμος', 'δρομοσ'],
  ['Cyrillic ё', 'Ёлка', 'елка'],
  ['full-width Latin', 'ＮＩＧＨＴ（１）', 'night(1)'],
  ['half-width kana', 'ｶﾞﾗｽ', 'ガラス'],
  ['curly quotes and dashes', '“Don’t” – Go', '"don\'t" - go'],
  ['an acute accent used as an apostrophe', 'Don´t', "don't"],
])('folds %s', (_kind, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['dakuten', 'がらすパン'],
  ['Hangul', '밤의 길'],
  ['Cyrillic й and ї', 'мой київ'],
  ['Devanagari marks', 'रात की राहें'],
  ['Thai marks', 'น้ำค้าง'],
  ['symbols', '★ ÷ 🌙'],
])('preserves %s', (_kind, text) => {
  expect(foldText(text)).toBe(text);
});

test.each([null, undefined, ''])('returns an empty string for %p', text => {
  expect(foldText(text)).toBe('');
});
