import { checkAndroidModules } from './android/checkAndroidModules';
import { checkAndroidResources } from './android/checkAndroidResources';
import { checkAndroidSources } from './android/checkAndroidSources';
import { checkIcons } from './checkIcons';
import { checkSyntax } from './checkSyntax';
import type { ModuleSpecs } from './generateModuleSpecs';
import { checkIosModules } from './ios/checkIosModules';
import { checkIosResources } from './ios/checkIosResources';
import { checkTargetMembership } from './ios/checkTargetMembership';
import { checkXcodeReferences } from './ios/checkXcodeReferences';
import { readXcodeTargets } from './ios/xcodeProject';
import type { ProjectFiles } from './projectFiles';

/**
 * Returns one `path: message` line per error. It stops after syntax or object
 * reference errors, because the later checks read the parsed projects.
 */
export function checkProjects(
  files: ProjectFiles,
  specs: ModuleSpecs,
): string[] {
  for (const checkPrecondition of [checkSyntax, checkXcodeReferences]) {
    const errors = checkPrecondition(files);
    if (errors.length > 0) {
      return errors;
    }
  }

  const targets = readXcodeTargets(files);
  return [
    ...checkIosModules(files, specs.ios),
    ...checkTargetMembership(files, targets),
    ...checkIosResources(files, targets),
    ...checkAndroidModules(files, specs.android),
    ...checkAndroidSources(files),
    ...checkAndroidResources(files),
    ...checkIcons(files, targets),
  ];
}
