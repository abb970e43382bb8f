import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readFile } from './repositoryFiles';

registerDynamicLanguage({ kotlin, swift });

const LANGUAGES_BY_EXTENSION = { '.js': Lang.JavaScript, '.kt': 'kotlin', '.swift': 'swift' };

export function parseFile(filePath) {
  return parse(LANGUAGES_BY_EXTENSION[path.extname(filePath)], readFile(filePath)).root();
}

export function findNodes(node, kind) {
  return node.findAll({ rule: { kind } });
}

export function findChildren(node, kind) {
  return node.children().filter(child => child.kind() === kind);
}

/** The parser recovers from a missing token by inserting a zero-width node instead of an ERROR. */
export function listSyntaxErrors(node) {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) {
    return [`${node.kind()} at line ${start.line + 1}`];
  }
  return node.children().flatMap(listSyntaxErrors);
}
