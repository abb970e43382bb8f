import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
});

export function hasFile(relativePath) {
  return fs.existsSync(path.join(PROJECT_DIRECTORY, relativePath));
}

export function readText(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Child elements are arrays and attributes are strings. Throws when the XML is malformed. */
export function readXml(relativePath) {
  return parser.parse(readText(relativePath), true);
}

export function listFiles(relativeDirectory, extension) {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, relativeDirectory), { recursive: true })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.posix.join(relativeDirectory, ...filePath.split(path.sep)));
}
