import { parse } from '@bacons/xcode/json';
import path from 'node:path';

import { getText, type ProjectFiles } from '../projectFiles';

export const PBXPROJ_PATH = 'ios/Doorpin.xcodeproj/project.pbxproj';

export type BuildSettings = Record<string, string | undefined>;

/** The fields that the checks read, across all object types. */
interface XcodeObject {
  isa: string;
  name: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: BuildSettings;
}

interface XcodeProject {
  rootObject: string;
  objects: Record<string, XcodeObject>;
}

export interface XcodeTarget {
  name: string;
  sourcePaths: string[];
  resourcePaths: string[];
  configurations: BuildSettings[];
}

export function readXcodeProject(files: ProjectFiles): XcodeProject {
  return parse(getText(files, PBXPROJ_PATH)) as unknown as XcodeProject;
}

/** Maps file reference ids to paths. Omits build products and CocoaPods' files. */
export function resolveFilePaths({
  objects,
  rootObject,
}: XcodeProject): Map<string, string> {
  function resolveObject(id: string, directory: string): [string, string][] {
    const object = objects[id];
    const objectPath = path.posix.join(directory, object.path ?? '');
    if (object.sourceTree !== '<group>' || objectPath === 'ios/Pods') {
      return [];
    }
    return object.children
      ? object.children.flatMap(childId => resolveObject(childId, objectPath))
      : [[id, objectPath]];
  }

  return new Map(resolveObject(objects[rootObject].mainGroup, 'ios'));
}

export function readXcodeTargets(files: ProjectFiles): XcodeTarget[] {
  const project = readXcodeProject(files);
  const { objects, rootObject } = project;
  const pathsById = resolveFilePaths(project);

  function listPhasePaths(target: XcodeObject, phaseType: string): string[] {
    return target.buildPhases
      .filter(phaseId => objects[phaseId].isa === phaseType)
      .flatMap(phaseId => objects[phaseId].files)
      .flatMap(fileId => pathsById.get(objects[fileId].fileRef) ?? []);
  }

  return objects[rootObject].targets.map(targetId => {
    const target = objects[targetId];
    const { buildConfigurations } = objects[target.buildConfigurationList];
    return {
      name: target.name,
      sourcePaths: listPhasePaths(target, 'PBXSourcesBuildPhase'),
      resourcePaths: listPhasePaths(target, 'PBXResourcesBuildPhase'),
      configurations: buildConfigurations.map(id => objects[id].buildSettings),
    };
  });
}

export function listIconNames(settings: BuildSettings): string[] {
  return [
    settings.ASSETCATALOG_COMPILER_APPICON_NAME,
    settings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES,
  ].flatMap(names => names?.split(' ') ?? []);
}
