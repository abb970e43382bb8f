import path from 'node:path';
import { listFiles, readFile } from './support/repositoryFiles';
import { listBuildPhaseFiles, listTargetNames, readInfoPlist } from './support/xcodeProject';

const TARGETS = [
  {
    name: 'Tunesift',
    directory: 'ios/Tunesift',
    sharedDirectories: ['ios/TunesiftShared/Link'],
    sharedResources: listFiles('assets/fonts'),
  },
  {
    name: 'TunesiftWatch',
    directory: 'ios/TunesiftWatch',
    sharedDirectories: ['ios/TunesiftShared/Views'],
    sharedResources: listFiles('assets/fonts'),
  },
  {
    name: 'TunesiftMenuBar',
    directory: 'ios/TunesiftMenuBar',
    sharedDirectories: ['ios/TunesiftShared/Link', 'ios/TunesiftShared/Views'],
    sharedResources: listFiles('assets/fonts'),
  },
];

// Swift Package Manager compiles every source of a package, so the project does not list them.
const PACKAGE_DIRECTORIES = listFiles('ios/*/Package.swift').map(path.dirname);

function listSources(directory) {
  return listFiles(`${directory}/*.swift`, `${directory}/*.m`);
}

function listResources(directory) {
  const assetCatalogs = listFiles(`${directory}/*.xcassets/Contents.json`).map(path.dirname);
  return [...assetCatalogs, ...listFiles(`${directory}/*.xcprivacy`)];
}

test('has a row for every target of the project', () => {
  expect(TARGETS.map(({ name }) => name).sort()).toEqual(listTargetNames());
});

test('has no source outside a target or a package', () => {
  const directories = new Set([
    ...TARGETS.flatMap(({ directory, sharedDirectories }) => [directory, ...sharedDirectories]),
    ...PACKAGE_DIRECTORIES,
  ]);

  expect(listSources('ios')).toEqual([...directories].flatMap(listSources).sort());
});

describe.each(TARGETS)(
  'target $name',
  ({ name, directory, sharedDirectories, sharedResources }) => {
    test('compiles exactly the sources in its own and its shared directories', () => {
      const expectedSources = [directory, ...sharedDirectories].flatMap(listSources).sort();

      expect(listBuildPhaseFiles(name, 'Sources')).toEqual(expectedSources);
    });

    test('copies exactly its own and its shared resources', () => {
      const expectedResources = [...listResources(directory), ...sharedResources].sort();

      expect(listBuildPhaseFiles(name, 'Resources')).toEqual(expectedResources);
    });

    test('registers every font that it copies', () => {
      const fontNames = listBuildPhaseFiles(name, 'Resources')
        .filter(filePath => filePath.endsWith('.ttf'))
        .map(filePath => path.basename(filePath));
      const { ATSApplicationFontsPath, UIAppFonts } = readInfoPlist(name);

      // macOS registers a whole directory of Resources instead of a list.
      expect(ATSApplicationFontsPath === '.' ? fontNames : UIAppFonts).toEqual(fontNames);
    });

    test('has exactly the images that its asset catalogs name', () => {
      const namedImages = listFiles(`${directory}/*set/Contents.json`).flatMap(contentsPath =>
        (JSON.parse(readFile(contentsPath)).images ?? [])
          .filter(image => image.filename)
          .map(image => path.join(path.dirname(contentsPath), image.filename)),
      );

      expect(listFiles(`${directory}/*.png`, `${directory}/*.svg`)).toEqual(
        [...new Set(namedImages)].sort(),
      );
    });
  },
);
