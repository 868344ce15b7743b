import ts from 'typescript';

/** Matches `className`, `tileClassName`, `TILE_CLASS_NAME` and `FILL_CLASSES`. */
const CLASS_LIST_IDENTIFIER = /(class_?name|classes)$/i;

function isCallOf(node: ts.Node, name: string): node is ts.CallExpression {
  return ts.isCallExpression(node) && node.expression.getText() === name;
}

/** Lists the strings that `node` can evaluate to, and none from a condition. */
function listStrings(node: ts.Node | undefined): string[] {
  if (node === undefined) {
    return [];
  }
  if (ts.isStringLiteralLike(node)) {
    return [node.text];
  }
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(listStrings);
  }
  if (ts.isBinaryExpression(node)) {
    return listStrings(node.right);
  }
  if (isCallOf(node, 'clsx')) {
    return node.arguments.flatMap(listStrings);
  }
  if (ts.isObjectLiteralExpression(node)) {
    return node.properties
      .filter(ts.isPropertyAssignment)
      .flatMap(property => listStrings(property.initializer));
  }
  const isWrapper =
    ts.isJsxExpression(node) ||
    ts.isParenthesizedExpression(node) ||
    ts.isAsExpression(node) ||
    ts.isSatisfiesExpression(node);
  return isWrapper ? listStrings(node.expression) : [];
}

function listClassLists(node: ts.Node): string[] {
  // In this call, the value of `className` is the name of a target prop.
  if (isCallOf(node, 'cssInterop')) {
    return [];
  }
  const isAssignment =
    ts.isJsxAttribute(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isVariableDeclaration(node);
  return isAssignment && CLASS_LIST_IDENTIFIER.test(node.name.getText())
    ? listStrings(node.initializer)
    : node.getChildren().flatMap(listClassLists);
}

/** Lists the classes in every prop, property and variable named as a class. */
export function listClassNames(fileName: string, sourceText: string) {
  const sourceFile = ts.createSourceFile(
    fileName,
    sourceText,
    ts.ScriptTarget.Latest,
    true,
  );
  return listClassLists(sourceFile).flatMap(text => text.match(/\S+/g) ?? []);
}
