import { findCaptures } from '../findCaptures';
import { listPaths, type ProjectFiles } from '../projectFiles';
import { listTypes, parseSource } from '../syntaxTree';
import type { XcodeTarget } from './xcodeProject';

const SHARED_SOURCE_PATTERN = /^ios\/Shared\/.*\.swift$/;
const IDENTIFIER_RULE = {
  rule: { any: [{ kind: 'simple_identifier' }, { kind: 'type_identifier' }] },
};

/** The sources in the target's directory, and the shared ones whose types it uses. */
function listRequiredSources(
  files: ProjectFiles,
  target: XcodeTarget,
): string[] {
  const identifiers = new Set(
    target.sourcePaths
      .filter(filePath => filePath.endsWith('.swift'))
      .flatMap(filePath =>
        parseSource(files, filePath).findAll(IDENTIFIER_RULE),
      )
      .map(node => node.text()),
  );
  const sharedPaths = listTypes(files, SHARED_SOURCE_PATTERN)
    .filter(type => identifiers.has(type.name))
    .map(type => type.filePath);
  const ownPattern = new RegExp(`^ios/${target.name}/.*\\.(swift|mm?)$`);
  return [...listPaths(files, ownPattern), ...new Set(sharedPaths)];
}

function listRequiredResources(
  files: ProjectFiles,
  target: XcodeTarget,
): string[] {
  const resourcePattern = new RegExp(
    `^(ios/${target.name}/.*\\.(?:xcassets|storyboard|xcprivacy))`,
    'gm',
  );
  return findCaptures([...files.keys()].join('\n'), resourcePattern);
}

function checkTarget(files: ProjectFiles, target: XcodeTarget): string[] {
  return [
    ...listRequiredSources(files, target).filter(
      filePath => !target.sourcePaths.includes(filePath),
    ),
    ...listRequiredResources(files, target).filter(
      filePath => !target.resourcePaths.includes(filePath),
    ),
  ].map(filePath => `${filePath}: not in target ${target.name}`);
}

export function checkTargetMembership(
  files: ProjectFiles,
  targets: XcodeTarget[],
): string[] {
  const orphanedPaths = listPaths(files, /^ios\/.*\.(swift|mm?)$/).filter(
    filePath =>
      !targets.some(
        ({ name, sourcePaths }) =>
          filePath.startsWith(`ios/${name}/`) || sourcePaths.includes(filePath),
      ),
  );
  return [
    ...targets.flatMap(target => checkTarget(files, target)),
    ...orphanedPaths.map(filePath => `${filePath}: not in any target`),
  ];
}
