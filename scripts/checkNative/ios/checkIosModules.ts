import type { IosModuleSpec } from '../generateModuleSpecs';
import { getText, listPaths, type ProjectFiles } from '../projectFiles';
import { listMethods, listTypes, type TypeDeclaration } from '../syntaxTree';
import {
  deriveSwiftSelector,
  parseClassMessages,
  parseDeclaredSelectors,
} from './selectors';

function checkForwarding(
  source: string,
  selector: string,
  swiftTypes: TypeDeclaration[],
): string[] {
  const receiver = parseClassMessages(source).find(
    message => message.selector === selector,
  )?.receiver;
  if (!receiver) {
    return [`${selector} is not forwarded to Swift`];
  }
  const swiftSelectors = swiftTypes
    .filter(type => type.name === receiver)
    .flatMap(type => listMethods(type, ['@objc', 'static']))
    .map(deriveSwiftSelector);
  return swiftSelectors.includes(selector)
    ? []
    : [`Swift class ${receiver} has no @objc static method ${selector}`];
}

function checkAdapter(
  source: string,
  spec: IosModuleSpec,
  swiftTypes: TypeDeclaration[],
): string[] {
  const definedSelectors = parseDeclaredSelectors(source);
  return [
    ...['getTurboModule:', ...spec.selectors]
      .filter(selector => !definedSelectors.includes(selector))
      .map(selector => `missing method ${selector}`),
    ...spec.selectors
      .filter(selector => definedSelectors.includes(selector))
      .flatMap(selector => checkForwarding(source, selector, swiftTypes)),
    ...[`${spec.typeName}JSI`, ...spec.emitterNames]
      .filter(identifier => !source.includes(identifier))
      .map(identifier => `${identifier} is never used`),
  ];
}

/** Checks that each spec has an Objective-C++ class that forwards to Swift. */
export function checkIosModules(
  files: ProjectFiles,
  specs: IosModuleSpec[],
): string[] {
  const swiftTypes = listTypes(files, /^ios\/Doorpin\/.*\.swift$/);

  return specs.flatMap(spec => {
    if (!spec.className) {
      return [`package.json: missing modulesProvider entry ${spec.moduleName}`];
    }
    const classPattern = new RegExp(`@implementation ${spec.className}\\b`);
    const adapterPath = listPaths(files, /\.mm$/).find(filePath =>
      classPattern.test(getText(files, filePath)),
    );
    if (!adapterPath) {
      return [`ios: missing class ${spec.className}`];
    }
    return checkAdapter(getText(files, adapterPath), spec, swiftTypes).map(
      message => `${adapterPath}: ${message}`,
    );
  });
}
