import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Lists the files that match the Git pathspecs, without ignored ones such as Pods. */
export function listFiles(...pathspecs) {
  const output = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...pathspecs],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return output
    .split('\0')
    .filter(filePath => filePath && existsSync(path.join(ROOT_DIRECTORY, filePath)))
    .sort();
}

export function readFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}
