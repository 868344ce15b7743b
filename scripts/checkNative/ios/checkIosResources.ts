import path from 'node:path';

import { findCaptures } from '../findCaptures';
import { getText, listPaths, type ProjectFiles } from '../projectFiles';
import { listIconNames, type XcodeTarget } from './xcodeProject';

const PATH_SETTINGS = [
  'CODE_SIGN_ENTITLEMENTS',
  'INFOPLIST_FILE',
  'SWIFT_OBJC_BRIDGING_HEADER',
];
const ASSET_TYPES = ['appiconset', 'colorset', 'imageset'];
const ASSET_REFERENCE_PATTERN =
  /(?:\bImage\(|\(named: | image=|<namedColor name=)"(\w+)"/g;

function listSettingPaths(target: XcodeTarget, names: string[]): string[] {
  const values = target.configurations.flatMap(settings =>
    names.flatMap(name => settings[name] ?? []),
  );
  return [...new Set(values)].map(value => `ios/${value}`);
}

function listMissingFonts(files: ProjectFiles, target: XcodeTarget): string[] {
  const resourceNames = target.resourcePaths.map(filePath =>
    path.posix.basename(filePath),
  );
  return listSettingPaths(target, ['INFOPLIST_FILE'])
    .flatMap(filePath => files.get(filePath) ?? [])
    .flatMap(plist => findCaptures(plist, /<string>(.+\.ttf)<\/string>/g))
    .filter(fontName => !resourceNames.includes(fontName));
}

function listMissingAssets(files: ProjectFiles, target: XcodeTarget): string[] {
  const assetNames = new Set([
    ...target.configurations.flatMap(listIconNames),
    ...[...target.sourcePaths, ...target.resourcePaths]
      .filter(filePath => /\.(swift|storyboard)$/.test(filePath))
      .flatMap(filePath =>
        findCaptures(getText(files, filePath), ASSET_REFERENCE_PATTERN),
      ),
  ]);

  function hasAsset(name: string): boolean {
    return target.resourcePaths.some(catalogPath =>
      ASSET_TYPES.some(type =>
        files.has(`${catalogPath}/${name}.${type}/Contents.json`),
      ),
    );
  }

  return [...assetNames].filter(name => !hasAsset(name));
}

function checkTarget(files: ProjectFiles, target: XcodeTarget): string[] {
  return [
    ...listSettingPaths(target, PATH_SETTINGS).filter(
      filePath => !files.has(filePath),
    ),
    ...listMissingFonts(files, target),
    ...listMissingAssets(files, target),
  ].map(name => `ios/${target.name}: missing resource ${name}`);
}

function checkImageSet(files: ProjectFiles, contentsPath: string): string[] {
  const directory = path.posix.dirname(contentsPath);
  return findCaptures(getText(files, contentsPath), /"filename" ?: "(.+?)"/g)
    .filter(fileName => !files.has(`${directory}/${fileName}`))
    .map(fileName => `${directory}: missing image ${fileName}`);
}

export function checkIosResources(
  files: ProjectFiles,
  targets: XcodeTarget[],
): string[] {
  return [
    ...targets.flatMap(target => checkTarget(files, target)),
    ...listPaths(files, /set\/Contents\.json$/).flatMap(contentsPath =>
      checkImageSet(files, contentsPath),
    ),
  ];
}
