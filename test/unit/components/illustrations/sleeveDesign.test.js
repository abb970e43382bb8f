import { range, uniqBy } from 'lodash-es';
import { getSleeveDesign } from '../../../../src/components/illustrations/sleeveDesign';

test.each([
  ['harbour lights', 'H'],
  ['(What) Now', 'W'],
  ['e\u0301te\u0301', 'É'],
  ['夜に駆ける', '夜'],
  ['𠮷野家', '𠮷'],
  ['किताब', 'कि'],
  ['🎧 1989', '1'],
  ['…', undefined],
  [null, undefined],
])('derives from seedText=%p the initial %p', (seedText, expectedInitial) => {
  expect(getSleeveDesign(seedText).initial).toBe(expectedInitial);
});

test('ignores case, padding and Unicode form', () => {
  expect(getSleeveDesign('  cafe\u0301 ')).toEqual(getSleeveDesign('Café'));
});

test('gives at least 60 designs to 100 titles that differ only by number', () => {
  const designs = range(100).map(index => getSleeveDesign(`Track ${index}`));

  const distinctDesigns = uniqBy(designs, ({ pattern, palette }) => `${pattern}/${palette}`);

  expect(distinctDesigns.length).toBeGreaterThanOrEqual(60);
});
