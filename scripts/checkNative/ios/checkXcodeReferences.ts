import { findCaptures } from '../findCaptures';
import { getText, hasPath, type ProjectFiles } from '../projectFiles';
import {
  PBXPROJ_PATH,
  readXcodeProject,
  resolveFilePaths,
} from './xcodeProject';

const OBJECT_ID_PATTERN = /\b([0-9A-F]{24})\b/g;

/** Checks that every object and file that the Xcode project refers to exists. */
export function checkXcodeReferences(files: ProjectFiles): string[] {
  const project = readXcodeProject(files);
  const missingIds = findCaptures(
    getText(files, PBXPROJ_PATH),
    OBJECT_ID_PATTERN,
  ).filter(id => !(id in project.objects));
  if (missingIds.length > 0) {
    return missingIds.map(id => `${PBXPROJ_PATH}: missing object ${id}`);
  }

  return [...resolveFilePaths(project).values()]
    .filter(filePath => !hasPath(files, filePath))
    .map(filePath => `${PBXPROJ_PATH}: missing file ${filePath}`);
}
