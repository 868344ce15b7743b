import { ICON_IDS, type IconId } from '../../src/models/settings';
import { findCaptures } from './findCaptures';
import { listIconNames, type XcodeTarget } from './ios/xcodeProject';
import { getText, type ProjectFiles } from './projectFiles';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function checkIosIcon(targets: XcodeTarget[], iconId: IconId): string[] {
  const iconName = iconId === 1 ? 'AppIcon' : `AppIcon${iconId}`;
  const isConfigured = targets
    .find(target => target.name === 'Doorpin')
    ?.configurations.every(settings =>
      listIconNames(settings).includes(iconName),
    );
  return isConfigured
    ? []
    : [`ios/Doorpin: a build configuration omits icon ${iconName}`];
}

function checkAndroidIcon(files: ProjectFiles, iconId: IconId): string[] {
  const aliasName = `.Launcher${iconId}`;
  const iconName = `@mipmap/ic_launcher_${iconId}`;
  const hasAlias = findCaptures(
    getText(files, MANIFEST_PATH),
    /<activity-alias([^>]*)>/g,
  ).some(
    attributes =>
      attributes.includes(`android:name="${aliasName}"`) &&
      attributes.includes(`android:icon="${iconName}"`),
  );
  return hasAlias
    ? []
    : [`${MANIFEST_PATH}: missing alias ${aliasName} with icon ${iconName}`];
}

/** Checks that each icon is selectable. The resource checks find its files. */
export function checkIcons(
  files: ProjectFiles,
  targets: XcodeTarget[],
): string[] {
  return ICON_IDS.flatMap(iconId => [
    ...checkIosIcon(targets, iconId),
    ...checkAndroidIcon(files, iconId),
  ]);
}
