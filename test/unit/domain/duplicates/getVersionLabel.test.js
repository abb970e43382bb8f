import { getVersionLabel } from '../../../../src/domain/duplicates/parseTitle';

test.each([
  ['Night Road - Radio Edit', 'Radio Edit'],
  ['Night Road (feat. Lo) [Versión Acústica]', 'Versión Acústica'],
  ['Night Road (Live - Oslo) - 2011 Remaster', 'Live - Oslo · 2011 Remaster'],
  ['夜道 -Piano ver.-', 'Piano ver.'],
  ['Night Road (Take Me Home)', null],
  [null, null],
])('getVersionLabel(%j) returns %j', (title, expected) => {
  expect(getVersionLabel(title)).toBe(expected);
});
