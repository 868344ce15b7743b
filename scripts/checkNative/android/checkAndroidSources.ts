import path from 'node:path';

import { findCaptures } from '../findCaptures';
import { getText, listPaths, type ProjectFiles } from '../projectFiles';
import { listTypes } from '../syntaxTree';
import { readGradleModules, type GradleModule } from './gradleModules';

/** Matches relative class names only; a qualified name belongs to a library. */
const COMPONENT_PATTERN =
  /<(?:application|activity|provider|receiver|service)\s[^>]*android:name="(\.[\w.]+)"/g;

function getPackageName(files: ProjectFiles, filePath: string): string {
  return (
    findCaptures(getText(files, filePath), /^package ([\w.]+)/gm).at(0) ?? ''
  );
}

function isInSourceSet(
  files: ProjectFiles,
  filePath: string,
  module: GradleModule,
): boolean {
  const packageDirectory = getPackageName(files, filePath).replaceAll('.', '/');
  return ['main', 'debug', 'release'].some(
    sourceSet =>
      path.posix.dirname(filePath) ===
      `android/${module.name}/src/${sourceSet}/java/${packageDirectory}`,
  );
}

function checkComponents(files: ProjectFiles, module: GradleModule): string[] {
  const directory = `android/${module.name}/src`;
  const classNames = listTypes(files, new RegExp(`^${directory}/.*\\.kt$`)).map(
    type => `${getPackageName(files, type.filePath)}.${type.name}`,
  );
  const manifestPattern = new RegExp(
    `^${directory}/\\w+/AndroidManifest\\.xml$`,
  );

  return listPaths(files, manifestPattern).flatMap(manifestPath =>
    findCaptures(getText(files, manifestPath), COMPONENT_PATTERN)
      .map(relativeName => module.namespace + relativeName)
      .filter(className => !classNames.includes(className))
      .map(className => `${manifestPath}: missing class ${className}`),
  );
}

/** Checks that Gradle compiles each Kotlin file, and that manifest classes exist. */
export function checkAndroidSources(files: ProjectFiles): string[] {
  const modules = readGradleModules(files);
  const orphanedPaths = listPaths(files, /\.kt$/).filter(
    filePath => !modules.some(module => isInSourceSet(files, filePath, module)),
  );
  return [
    ...orphanedPaths.map(
      filePath =>
        `${filePath}: not in its package directory of an included module`,
    ),
    ...modules.flatMap(module => checkComponents(files, module)),
  ];
}
