import path from 'node:path';
import { name as moduleName } from '../../app.json';
import { version } from '../../package.json';
import { MAIN_DIRECTORY, readXml } from './support/androidProject';
import { listFiles, readFile } from './support/repositoryFiles';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const resourcePaths = listFiles(`${RESOURCE_DIRECTORY}/*.xml`);

/** Returns the `type/name` of each resource that the file defines. */
function listResourceIds(resourcePath) {
  const [directoryType] = path.basename(path.dirname(resourcePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.basename(resourcePath, '.xml')}`];
  }
  return Object.entries(readXml(resourcePath).resources[0]).flatMap(([tag, elements]) =>
    elements.map(({ name }) => `${tag.replace('string-array', 'array')}/${name}`),
  );
}

function listReferencedIds(filePaths, pattern) {
  return filePaths.flatMap(filePath =>
    [...readFile(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

describe('resources', () => {
  const definedIds = resourcePaths.flatMap(listResourceIds);

  test.each(listFiles('android/app/src/*.xml'))('%s is well-formed', filePath => {
    expect(() => readXml(filePath)).not.toThrow();
  });

  test('defines each resource that XML references', () => {
    // AppCompat supplies the resources with the abc_ prefix.
    const referencedIds = listReferencedIds(
      listFiles(`${MAIN_DIRECTORY}/*.xml`),
      /@(\w+)\/(?!abc_)(\w+)/g,
    );

    expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
  });

  test('defines each resource that Kotlin references', () => {
    const referencedIds = listReferencedIds(
      listFiles(`${MAIN_DIRECTORY}/*.kt`),
      /\bR\.(\w+)\.(\w+)/g,
    );

    expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
  });

  test('defines the small icon for notifications', () => {
    expect(definedIds).toContain('drawable/ic_notification');
  });

  test('gives the launcher icon a monochrome layer', () => {
    const [icon] = readXml(`${RESOURCE_DIRECTORY}/mipmap-anydpi/ic_launcher.xml`)['adaptive-icon'];

    expect(icon.monochrome).toHaveLength(1);
  });

  test('draws the launcher icon in the colours of app-icon.svg', () => {
    const listColors = filePath => readFile(filePath).match(/#[\da-f]{6}/g);
    const [{ color: colors }] = readXml(`${RESOURCE_DIRECTORY}/values/colors.xml`).resources;
    const backgroundColor = colors.find(({ name }) => name === 'icon_background')['#text'];

    expect([
      backgroundColor,
      ...listColors(`${RESOURCE_DIRECTORY}/drawable/ic_launcher_foreground.xml`),
    ]).toEqual(listColors('assets/app-icon.svg'));
  });
});

describe('build configuration', () => {
  const buildScript = readFile('android/app/build.gradle');

  test('uses the version of package.json as versionName', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  test('renders the component that app.json names', () => {
    expect(readFile(`${MAIN_DIRECTORY}/java/app/tunesift/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${moduleName}"`,
    );
  });

  test('packages the fonts at the asset path that React Native reads', () => {
    const [, assetDirectory] = buildScript.match(/assets\.srcDir "(.+)"/);

    const fontPaths = listFiles(path.posix.join('android/app', assetDirectory, 'fonts/*.ttf'));

    expect(fontPaths).toEqual(listFiles('assets/*.ttf'));
  });

  test('names dev/index as the entry of the dev build type only', () => {
    const entries = buildScript.matchAll(/(\w+) \{[^{}]*"JS_ENTRY_MODULE", '"(.+)"'/g);

    expect([...entries].map(([, block, entryModule]) => [block, entryModule])).toEqual([
      ['defaultConfig', 'index'],
      ['dev', 'dev/index'],
    ]);
  });

  test('contains no signing password', () => {
    expect(buildScript).not.toMatch(/Password\s*=?\s*["']/);
  });
});
