import type { AndroidModuleSpec } from '../generateModuleSpecs';
import { getText, type ProjectFiles } from '../projectFiles';
import {
  getChildren,
  getChildText,
  listMethods,
  listTypes,
  type TypeDeclaration,
} from '../syntaxTree';

function findSubclass(
  types: TypeDeclaration[],
  superclassName: string,
): TypeDeclaration | undefined {
  return types.find(type =>
    getChildren(type.node, 'delegation_specifier').some(specifier =>
      specifier.text().startsWith(`${superclassName}(`),
    ),
  );
}

function checkModuleClass(
  moduleClass: TypeDeclaration,
  spec: AndroidModuleSpec,
  packageSource: string,
): string[] {
  const methodNames = listMethods(moduleClass, ['override']).map(method =>
    getChildText(method, 'simple_identifier'),
  );
  const constructorPattern = new RegExp(
    `::${moduleClass.name}\\b|\\b${moduleClass.name}\\(`,
  );
  return [
    ...spec.methodNames
      .filter(methodName => !methodNames.includes(methodName))
      .map(methodName => `missing method ${methodName}`),
    ...spec.emitterNames
      .filter(emitterName => !moduleClass.node.text().includes(emitterName))
      .map(emitterName => `${emitterName} is never used`),
    ...(constructorPattern.test(packageSource)
      ? []
      : ['not registered in the BaseReactPackage']),
  ].map(message => `${moduleClass.filePath}: ${message}`);
}

/** Checks that each spec has a registered Kotlin class with all of its methods. */
export function checkAndroidModules(
  files: ProjectFiles,
  specs: AndroidModuleSpec[],
): string[] {
  const types = listTypes(files, /^android\/app\/.*\.kt$/);
  const reactPackage = findSubclass(types, 'BaseReactPackage');
  const packageSource = reactPackage
    ? getText(files, reactPackage.filePath)
    : '';

  return specs.flatMap(spec => {
    const moduleClass = findSubclass(types, spec.typeName);
    return moduleClass
      ? checkModuleClass(moduleClass, spec, packageSource)
      : [`android/app: missing subclass of ${spec.typeName}`];
  });
}
