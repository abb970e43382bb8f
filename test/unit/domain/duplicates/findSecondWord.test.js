import { findSecondWord } from '../../../../src/domain/duplicates/leadingWords';

test.each(['Night Road', 'NIGHT ROAD (Live)', 'Night Road to the Sea'])(
  'returns the lower-case second word of %s',
  title => {
    expect(findSecondWord(title)).toBe('road');
  },
);

test.each([
  'Night',
  'Night (Live)',
  'Night feat Lo',
  'Night ft Lo',
  'Night n Day',
  'Night Pt II',
  'Part Two',
  'Night Röad',
  "Night Road's End",
])('returns null for %s, whose base title may be spelled differently', title => {
  expect(findSecondWord(title)).toBeNull();
});
