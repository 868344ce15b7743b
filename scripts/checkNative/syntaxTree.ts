import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { getText, listPaths, type ProjectFiles } from './projectFiles';

export interface TypeDeclaration {
  filePath: string;
  name: string;
  node: SgNode;
}

registerDynamicLanguage({ kotlin, swift });

export function parseSource(files: ProjectFiles, filePath: string): SgNode {
  const language = filePath.endsWith('.swift') ? 'swift' : 'kotlin';
  return parse(language, getText(files, filePath)).root();
}

export function getChildren(node: SgNode, kind: string): SgNode[] {
  return node.children().filter(child => child.kind() === kind);
}

/** Returns an empty string when `node` has no child of that `kind`. */
export function getChildText(node: SgNode, kind: string): string {
  return getChildren(node, kind).at(0)?.text() ?? '';
}

/** Lists top-level classes; in Swift, structs and enums too. */
export function listTypes(
  files: ProjectFiles,
  pathPattern: RegExp,
): TypeDeclaration[] {
  return listPaths(files, pathPattern).flatMap(filePath =>
    getChildren(parseSource(files, filePath), 'class_declaration').map(
      node => ({ filePath, name: getChildText(node, 'type_identifier'), node }),
    ),
  );
}

/** Lists the methods that have all of `modifiers`, such as `@objc` or `override`. */
export function listMethods(
  type: TypeDeclaration,
  modifiers: string[],
): SgNode[] {
  return getChildren(type.node, 'class_body')
    .flatMap(body => getChildren(body, 'function_declaration'))
    .filter(method => {
      const actualModifiers = getChildText(method, 'modifiers').split(/\s+/);
      return modifiers.every(modifier => actualModifiers.includes(modifier));
    });
}
