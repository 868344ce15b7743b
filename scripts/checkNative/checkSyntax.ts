import type { SgNode } from '@ast-grep/napi';
import { parse as parsePbxproj } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { XMLValidator } from 'fast-xml-parser';

import { getText, listPaths, type ProjectFiles } from './projectFiles';
import { parseSource } from './syntaxTree';

type Validator = (files: ProjectFiles, filePath: string) => void;

/** The parser recovers from a missing token by inserting a zero-width leaf. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && !node.text());
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

function validateSource(files: ProjectFiles, filePath: string): void {
  const errorNode = listErrorNodes(parseSource(files, filePath)).at(0);
  if (errorNode) {
    throw new Error(`line ${errorNode.range().start.line + 1}`);
  }
}

/** Objective-C++ and Groovy have no installed grammar, so only brackets are counted. */
function validateBrackets(files: ProjectFiles, filePath: string): void {
  const text = getText(files, filePath);
  for (const [opening, closing] of ['{}', '[]', '()']) {
    if (text.split(opening).length !== text.split(closing).length) {
      throw new Error(`unbalanced ${opening}${closing}`);
    }
  }
}

function validateXml(files: ProjectFiles, filePath: string): void {
  const result = XMLValidator.validate(getText(files, filePath));
  if (result !== true) {
    throw new Error(`line ${result.err.line}: ${result.err.msg}`);
  }
}

function validatePlist(files: ProjectFiles, filePath: string): void {
  validateXml(files, filePath);
  plist.parse(getText(files, filePath));
}

const VALIDATORS: [pathPattern: RegExp, validateFile: Validator][] = [
  [/\.(swift|kts?)$/, validateSource],
  [/\.(mm|h|gradle)$/, validateBrackets],
  [/\.(xml|storyboard|xcscheme)$/, validateXml],
  [/\.(plist|entitlements|xcprivacy)$/, validatePlist],
  [/\.json$/, (files, filePath) => JSON.parse(getText(files, filePath))],
  [/\.pbxproj$/, (files, filePath) => parsePbxproj(getText(files, filePath))],
];

export function checkSyntax(files: ProjectFiles): string[] {
  return VALIDATORS.flatMap(([pathPattern, validateFile]) =>
    listPaths(files, pathPattern).flatMap(filePath => {
      try {
        validateFile(files, filePath);
        return [];
      } catch (error) {
        return [`${filePath}: syntax error: ${(error as Error).message}`];
      }
    }),
  );
}
