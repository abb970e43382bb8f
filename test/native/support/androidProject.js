import { XMLParser } from 'fast-xml-parser';
import { readFile } from './repositoryFiles';

export const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
});

/** Child elements are arrays and attributes are strings. Throws when the XML is malformed. */
export function readXml(relativePath) {
  return parser.parse(readFile(relativePath), true);
}
