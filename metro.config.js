const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// An inline require is a function call at each use of an import. These directories use imports
// in loops over the whole library.
const EAGER_DIRECTORIES = ['src/domain', 'src/storage'];

function listFilePaths(directory) {
  const directoryPath = path.join(__dirname, directory);
  return readdirSync(directoryPath, { recursive: true }).map(name =>
    path.join(directoryPath, name),
  );
}

async function getTransformOptions() {
  const filePaths = EAGER_DIRECTORIES.flatMap(listFilePaths);
  const blockList = Object.fromEntries(filePaths.map(filePath => [filePath, true]));
  return { transform: { experimentalImportSupport: false, inlineRequires: { blockList } } };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { transformer: { getTransformOptions } });
