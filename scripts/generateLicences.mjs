// Writes the data of the Licences screen. Run `npm run check:bundles` first: its source maps name
// the transitive packages that ship.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'assets/licences.json';
const SOURCE_MAP_PATHS = ['build/bundles/ios.bundle.map', 'build/bundles/android.bundle.map'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));

/** Licence files are wrapped for a terminal, so their line breaks and rules are dropped. */
function readParagraphs(filePath) {
  return readFileSync(filePath, 'utf8')
    .replace(/^\s*[-=]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function listPackageDirectories() {
  const dependencyNames = Object.keys(readJson('package.json').dependencies);
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(mapPath => readJson(mapPath).sources)
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .flatMap(source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
  return [
    ...new Set([...dependencyNames.map(name => `node_modules/${name}`), ...bundledDirectories]),
  ];
}

/** For a package that is published without its licence file. */
function describeManifestLicence({ license, author, repository }) {
  const authorName = author?.name ?? author?.replace(/\s*[<(].*/, '');
  const repositoryUrl = (repository.url ?? repository).replace(/^git\+|\.git$/g, '');
  return [
    authorName ? `By ${authorName}. Licence: ${license}.` : `Licence: ${license}.`,
    `The full text is published with its source code: ${repositoryUrl}`,
  ];
}

function readPackageEntry(directory) {
  const manifest = readJson(path.join(directory, 'package.json'));
  const fileNames = readdirSync(directory).filter(name => LICENCE_FILE_PATTERN.test(name));
  return {
    name: manifest.name,
    licence: manifest.license,
    paragraphs:
      fileNames.length > 0
        ? fileNames.flatMap(name => readParagraphs(path.join(directory, name)))
        : describeManifestLicence(manifest),
  };
}

const entriesByName = new Map(
  listPackageDirectories()
    .map(readPackageEntry)
    .map(entry => [entry.name, entry]),
);
const licences = {
  font: {
    name: 'Hanken Grotesk',
    licence: 'OFL-1.1',
    paragraphs: readParagraphs('assets/fonts/OFL.txt'),
  },
  packages: [...entriesByName.keys()].sort().map(name => entriesByName.get(name)),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: packageCount=${licences.packages.length}`);
