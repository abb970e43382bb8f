import { listFiles } from './support/repositoryFiles';
import { listSyntaxErrors, parseFile } from './support/syntaxTree';

test.each(listFiles('*.swift', '*.kt'))('parses %s', filePath => {
  expect(listSyntaxErrors(parseFile(filePath))).toEqual([]);
});
