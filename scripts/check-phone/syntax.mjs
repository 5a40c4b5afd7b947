import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import {
  ANDROID_DIRECTORY,
  IOS_APP_DIRECTORY,
  IOS_POD_DIRECTORY,
  listFiles,
  readText,
} from './project.mjs';

registerDynamicLanguage({ kotlin, swift });

const DIRECTORIES = [IOS_APP_DIRECTORY, IOS_POD_DIRECTORY, ANDROID_DIRECTORY];

/** tree-sitter marks an unexpected token as ERROR, and inserts a missing one with zero width. */
function findInvalidNode(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return node;
  }
  return node.children().map(findInvalidNode).find(Boolean);
}

function findSourceErrorLine(language, source) {
  const node = findInvalidNode(parse(language, source).root());
  return node && node.range().start.line + 1;
}

const PARSERS = [
  {
    pathPattern: /\.swift$/,
    findErrorLine: source => findSourceErrorLine('swift', source),
  },
  {
    pathPattern: /\.kt$/,
    findErrorLine: source => findSourceErrorLine('kotlin', source),
  },
  {
    pathPattern: /\.(entitlements|plist|storyboard|xcprivacy|xml)$/,
    findErrorLine: source => XMLValidator.validate(source).err?.line,
  },
];

export function* checkSyntax() {
  for (const { pathPattern, findErrorLine } of PARSERS) {
    const paths = DIRECTORIES.flatMap(directory =>
      listFiles(directory, pathPattern),
    );
    for (const path of paths) {
      const lineNumber = findErrorLine(readText(path));
      if (lineNumber !== undefined) {
        yield `${path}:${lineNumber} has a syntax error`;
      }
    }
  }
}
