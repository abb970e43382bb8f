import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);

function getPackageFilePath(packageName, filePath) {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  execFileSync(
    process.execPath,
    [
      getPackageFilePath('react-native', 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return bundlePath;
}

function listDevelopmentSources(bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
}

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    getPackageFilePath('hermes-compiler', `hermesc/${HERMESC_BY_HOST[process.platform]}`),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildReleaseBundle(platform);
  const developmentSources = listDevelopmentSources(bundlePath);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development sources: ${developmentSources.join(', ')}`);
  }
  const bytecodePath = compileBytecode(bundlePath);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}
