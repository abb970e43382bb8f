import { readFileSync } from 'node:fs';
import licences from '../../assets/licences.json';
import packageManifest from '../../package.json';
import packageLock from '../../package-lock.json';

// When one of these fails, run `npm run check:bundles && node scripts/generateLicences.mjs`.

const listedNames = licences.packages.map(entry => entry.name);

test('lists every dependency in package.json', () => {
  expect(listedNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
});

test('lists only production packages, each with the licence in package-lock.json', () => {
  const lockedLicences = Object.entries(packageLock.packages)
    .filter(([, lockEntry]) => !lockEntry.dev)
    .map(([directory, { license }]) => `${directory.split('node_modules/').pop()}: ${license}`);

  const listedLicences = licences.packages.map(({ name, licence }) => `${name}: ${licence}`);

  expect(listedLicences.filter(line => !lockedLicences.includes(line))).toEqual([]);
});

test("has the font's copyright notice", () => {
  const [copyrightLine] = readFileSync('assets/fonts/OFL.txt', 'utf8').split(/\r?\n/);

  expect(licences.font.paragraphs).toContain(copyrightLine);
});
