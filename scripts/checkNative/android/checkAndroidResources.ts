import { findCaptures } from '../findCaptures';
import { getText, listPaths, type ProjectFiles } from '../projectFiles';
import { readGradleModules, type GradleModule } from './gradleModules';

const RESOURCE_FILE_PATTERN = /\/res\/([a-z]+)[\w-]*\/(\w+)\./g;
const VALUE_PATTERN =
  /<(bool|color|dimen|integer|plurals|string|style)\s+name="([\w.]+)"/g;
const ID_PATTERN = /"@\+(id)\/(\w+)"/g;
const APPCOMPAT_PATTERN = /\/abc_/;

/** Returns `type/name` for each match of a `pattern` that captures both. */
function findResourceNames(text: string, pattern: RegExp): string[] {
  return Array.from(
    text.matchAll(pattern),
    ([, type, name]) => `${type}/${name}`,
  );
}

function listResources(files: ProjectFiles, moduleName: string): string[] {
  const pathPattern = new RegExp(`^android/${moduleName}/src/main/res/`);
  return listPaths(files, pathPattern).flatMap(filePath => [
    ...findResourceNames(filePath, RESOURCE_FILE_PATTERN),
    ...findResourceNames(getText(files, filePath), VALUE_PATTERN),
    ...findResourceNames(getText(files, filePath), ID_PATTERN),
  ]);
}

function checkModule(files: ProjectFiles, module: GradleModule): string[] {
  const ownResources = listResources(files, module.name);
  const sharedResources = listResources(files, 'shared');
  const visibleResources = module.visibleModuleNames.flatMap(name =>
    listResources(files, name),
  );

  function listMissingInXml(xml: string): string[] {
    return findCaptures(xml, /[">]@([a-z]+\/[\w.]+)/g).filter(
      name => !visibleResources.includes(name) && !APPCOMPAT_PATTERN.test(name),
    );
  }

  // R classes are not transitive: Kotlin imports the shared one as `SharedR`.
  function listMissingInKotlin(source: string): string[] {
    return [
      ...findResourceNames(source, /(?<![\w.])R\.([a-z]+)\.(\w+)/g).filter(
        name => !ownResources.includes(name),
      ),
      ...findResourceNames(source, /\bSharedR\.([a-z]+)\.(\w+)/g).filter(
        name => !sharedResources.includes(name),
      ),
    ];
  }

  const pathPattern = new RegExp(`^android/${module.name}/src/.*\\.(kt|xml)$`);
  return listPaths(files, pathPattern).flatMap(filePath => {
    const listMissing = filePath.endsWith('.kt')
      ? listMissingInKotlin
      : listMissingInXml;
    return listMissing(getText(files, filePath)).map(
      name => `${filePath}: missing resource ${name}`,
    );
  });
}

export function checkAndroidResources(files: ProjectFiles): string[] {
  return readGradleModules(files).flatMap(module => checkModule(files, module));
}
